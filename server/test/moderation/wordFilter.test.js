import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOG_HOBBIES } from '@sevenish/core/hobbies/catalog';
import { getGazetteer } from '../../src/places/gazetteer.js';
import { isOffensive } from '../../src/platform/wordFilter.js';

const ACCEPTED_TEXTS = {
    'ordinary words': ['shuttlecock', 'assorted', 'cumin', 'shiitake', 'cockpit', 'analgesic', 'sniggering', 'annals'],
    'hobby terms': ['Blue tits and finches', 'We need a hooker and two props', 'Scat singing', 'Mixed-sex doubles'],
    'personal names': ['Dickens', 'Dick Van Dyke', 'Cummings', 'Fukuda', 'Yamashita', 'Shital', 'Fagan', 'Assad'],
    'place names': ['Scunthorpe', 'Penistone', 'Essex', 'Chorlton-cum-Hardy', "Offa's Dyke", 'The Cock Inn'],
    'names that are also listed terms': ['Usama Haji', 'Willie Pollock', 'Wei Dong', 'Anna Ho', 'Seppo', 'Nigar'],
    'hobby terms that are also listed terms': ['Gypsy jazz', 'Eight ball', 'Cornhole', 'Jigs and reels', 'Doo-wop'],
    'everyday phrases': ['Club welfare officer', 'Crap at tennis, but a good loser', 'Spick and span', 'Maine coon'],
    'words that contain a slur': ['Pakistan', 'raccoon', 'spices', 'Japan', 'gobbledygook', 'Dagobert'],
    'house and road numbers': ['455 High Street', 'Side 717', 'Off the A55', 'Unit 8008'],
    'catalogue hobbies': CATALOG_HOBBIES.map((hobby) => hobby.name),
    'names of all towns': [...new Set(getGazetteer().townsAndDistricts.map((town) => town.name))],
};

const REFUSED_TEXTS = {
    'plain profanities': ['Fuck off', 'You are a dick', 'sex party', 'What a wanker'],
    'compounds and inflections': ['Dickhead', 'bullshit', 'assholes', 'shitty', 'clusterfuck', 'bitches'],
    slurs: ['No pakis', 'Paki shop', 'spic', 'WETBACKS', 'gook', 'wog', 'coon', 'raghead', 'poofter', 'porch monkey'],
    'disguised spellings': ['sh1t', 'f*ck', 'shiiiit', 'a$$', 'B1TCH', 'b00bs'],
    'profanities beside an allowed name': ['Penistone is shit', 'Dick is a twat'],
};

for (const [description, texts] of Object.entries(ACCEPTED_TEXTS)) {
    test(`${description} pass`, () => assert.deepEqual(texts.filter(isOffensive), []));
}

for (const [description, texts] of Object.entries(REFUSED_TEXTS)) {
    test(`${description} are refused`, () => assert.deepEqual(texts.filter(isOffensive), texts));
}
