import { commonRefusals } from '@sevenish/core/common/refusals';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Refuses offensive words in text that strangers can read. Null and undefined `texts` are skipped. */
export function assertAcceptableText(...texts) {
    if (texts.some((text) => text && matcher.hasMatch(text))) {
        throw commonRefusals.invalidInput('Please reword that: other people can see it.');
    }
}
