import { commonRefusals } from '@sevenish/core/common/refusals';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export const isOffensive = (text) => Boolean(text) && matcher.hasMatch(text);

/** Refuses offensive words in text that strangers can read. Null and undefined `texts` are skipped. */
export function assertAcceptableText(...texts) {
    if (texts.some(isOffensive)) {
        throw commonRefusals.invalidInput('Please reword that: other people can see it.');
    }
}
