// Every entry is a regular expression fragment.

/** Personal names and words of town names that the libraries flag. They pass only with this capitalisation. */
export const ALLOWED_NAMES = [
    'Abo|B[ií]ch|Cumming|Dick(?:y|ie)?|Dyke|Fuk|Negro',
    "Asse|Bitche|Fu[’']an|Kanal|Pann?ale?|Pissy(?=-)|Rrapë|Semène|Tit Mellil",
    'Coon|Dago|Kafir|Nigra|Sambo|Squaw|^Paki$|ob Paki',
];

/** Ordinary words, hobby terms and pub names that the libraries flag. They pass in any case. */
export const ALLOWED_PHRASES = [
    // House and road numbers such as 455 and A55, whose digits obscenity reads as letters.
    '[a-z]?\\d+|\\d+[a-z]',
    'annals|hooker|scat',
    '(?:single|mixed|same|opposite|any|either)[ -]sex',
    '(?:blue|great|coal|marsh|willow|crested|bearded|tailed) tit',
    'pussy[ -](?:willow|cat)',
    'maine coon|kaffir lime|doo[ -]wop|spick?(?=[ -]and[ -]span)|honky(?=[ -]tonk)|homo (?:sapien|luden)',
    'oilseed rape|rape crisis',
    '(?:the|olde?|fighting|shuttle) cock|cock (?:inn|tavern|lane|hill|road)',
    '(?<=-)cum(?=-)|cum (?:hardy|laude|wilton)',
];

/** Entries of cuss, singular or plural, that have an everyday use. */
export const IGNORED_CUSS_TERMS = [
    // Personal names, place names and words of other languages.
    'argie|armo|beaney|boang|bogan|boody|boong|bos?che?|bule|bunga|carruth|cohee|cunn|cushi|dahmer|dego|dickman|dix',
    'dong|ero|fatah|floo|fok|forni|geni|gipp|gora|gubba|ha[dj]?ji|hapa|hebe|heeb|hiscock|ho|hodgie|honger|hore|hori',
    'hymie|ikwe|indon|jebus|jiga|koon|kum|kummer|kushi|kwa|lebo|lez|lugan|moky|mockey|munt|niger|nigar|nigre|noonan',
    'orga|panti|payo|poch[ao]|pohm|pollock|poon|quashie|quim|rere|sadi|schwartzen?|seppo|shav|skum|stringer|taff|tang',
    'tard|teste|tuckahoe|usama|welcher|willie|yellowman|moskal|mabuno|gyopo|kyopo|kunt|spik|mzungu|haole',
    // Hobby and sport terms.
    'beanbag|chug|clamdigger|cornhole|dink|eight ball|flange|gypsy|gypsies|hillbilly|hillbillies|hoe|jig|jigg|jigger',
    'jiggy|looser|magicwand|pom|redleg|reefer|rigger|sloper|slope?y|thirdeye|threeway|tinker|triplex|gangsta',
    // Ordinary words and abbreviations.
    'bluegum|bong|boonie|booty|bung|buffies|chonky|chunky|clans(?:wo)?m[ae]n|cocky|cooly|coondog|[ck]umquat|diddle',
    'dipstick|dope|dragqueen|evl|faeces|gable|greaser|gub|gummer|hobo|hooter|kimchi|lime?y|macaca|mam|mocky|muff',
    'muncher|niggle|niggled|niggling|nip|nudger|pansy|pansies|pimp|pimped|pud|pudd|puss|quickie|rearend|scallywag',
    'sexed|sexing|shylock|sissy|sixtynine|slave|sooty|spit|spitter|spunky|squinty|sucker|twinkie|uck|wab|weenie',
    'welfare|whacker|whiz|whop|wn|yank|uncle tom|juggalo|gringo|redneck|cheesehead',
    // Mild language that members use of themselves.
    'barf|bugger|buggered|crap|crappy|(?:god)?damm?n?it|goddamn(?:ed)?|doodoo|dumb|farty|fubar|[gj]eez|geezer|idiot',
    'jackass|loser|moron|poo|poop|pooper|pooping|pooperscooper|puke|stupid|vomit|weewee|wtf|wuss',
];

/** These are offensive inside any longer word too. */
export const UNAMBIGUOUS_STEMS = ['fuck', '(?<!s)nigger', 'faggot', 'cocksuck', 'masturbat', '\\bporno'];

export const OFFENSIVE_PREFIXES = ['big', 'bull', 'dip', 'dog', 'dumb', 'fat', 'gob', 'horse', 'jack', 'mother'];

export const OFFENSIVE_SUFFIXES = ['e|ed|er|ing|ity|y|ie', 'bag|face|hat|head|hole|hub|star|wipe'];
