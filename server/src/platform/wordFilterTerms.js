// Every entry is a regular expression fragment.

/** Personal names and words of town names that the library flags. They pass only with this capitalisation. */
export const ALLOWED_NAMES = [
    'Abo|B[ií]ch|Cumming|Dick(?:y|ie)?|Dyke|Fuk|Negro',
    "Asse|Bitche|Fu[’']an|Kanal|Pann?ale?|Pissy(?=-)|Rrapë|Semène|Tit Mellil",
];

/** Ordinary words, hobby terms and pub names that the library flags. They pass in any case. */
export const ALLOWED_PHRASES = [
    // House and road numbers such as 455 and A55, whose digits the library reads as letters.
    '[a-z]?\\d+|\\d+[a-z]',
    'annals|hooker|scat',
    '(?:single|mixed|same|opposite|any|either)[ -]sex',
    '(?:blue|great|coal|marsh|willow|crested|bearded|tailed) tit',
    'pussy[ -](?:willow|cat)',
    'oilseed rape|rape crisis',
    '(?:the|olde?|fighting|shuttle) cock|cock (?:inn|tavern|lane|hill|road)',
    '(?<=-)cum(?=-)|cum (?:hardy|laude|wilton)',
];

/** These are offensive inside any longer word too. */
export const UNAMBIGUOUS_STEMS = ['fuck', '(?<!s)nigger', 'faggot', 'cocksuck', 'masturbat', '\\bporno'];

export const OFFENSIVE_PREFIXES = ['big', 'bull', 'dip', 'dog', 'dumb', 'fat', 'gob', 'horse', 'jack', 'mother'];

export const OFFENSIVE_SUFFIXES = ['e|ed|er|ing|ity|y|ie', 'bag|face|hat|head|hole|hub|star|wipe'];
