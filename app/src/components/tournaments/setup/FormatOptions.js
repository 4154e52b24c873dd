import { MAX_POOL_SIZE, MAX_SWISS_ROUND_COUNT, MIN_POOL_SIZE } from '@sevenish/core/tournaments/inputSchemas';
import { ChipsField } from '../../common/ChipsField';
import { SliderField } from '../../common/SliderField';
import { SwitchRow } from '../../common/SwitchRow';

const BRACKET_SIZES = [2, 4, 8, 16, 32, 64, 128, 256, 512];
const MAX_QUALIFIERS_PER_POOL = 8;

/** Offers full brackets, and exactly one or two from each pool. */
function listQualifierOptions({ poolCount, qualifierCount }, entrantCount) {
    const maxCount = Math.min(entrantCount, poolCount * MAX_QUALIFIERS_PER_POOL);
    const counts = [...BRACKET_SIZES, poolCount, poolCount * 2].filter(
        (count) => count >= Math.max(poolCount, 2) && count <= maxCount,
    );
    return [...new Set([...counts, qualifierCount])]
        .sort((first, second) => first - second)
        .map((count) => ({ value: count, label: `${count}` }));
}

export const FormatOptions = ({ plan: { format }, entrantCount, options, onChange }) => {
    const { kind } = format;
    const maxRoundCount = Math.min(MAX_SWISS_ROUND_COUNT, entrantCount - 1 + (entrantCount % 2));
    return (
        <>
            {kind === 'groups' && entrantCount > MIN_POOL_SIZE ? (
                <SliderField
                    label="Largest group"
                    value={options.poolSize}
                    min={MIN_POOL_SIZE}
                    max={Math.min(MAX_POOL_SIZE, entrantCount)}
                    onChange={(poolSize) => onChange({ poolSize, qualifierCount: undefined })}
                />
            ) : null}
            {kind === 'groups' ? (
                <ChipsField
                    label="Places in the knockout"
                    options={listQualifierOptions(format, entrantCount)}
                    value={format.qualifierCount}
                    onChange={(qualifierCount) => onChange({ qualifierCount })}
                />
            ) : null}
            {kind === 'swiss' && maxRoundCount > 1 ? (
                <SliderField
                    label="Rounds"
                    value={Math.min(options.roundCount ?? format.roundCount, maxRoundCount)}
                    min={1}
                    max={maxRoundCount}
                    onChange={(roundCount) => onChange({ roundCount })}
                />
            ) : null}
            {format.poolCount > 0 ? (
                <SwitchRow
                    title="Two legs"
                    description="Each pair meets twice."
                    value={options.legCount === 2}
                    onChange={(hasTwoLegs) => onChange({ legCount: hasTwoLegs ? 2 : 1 })}
                />
            ) : null}
            {['knockout', 'groups'].includes(kind) && format.qualifierCount >= 4 ? (
                <SwitchRow
                    title="Third-place match"
                    value={options.hasThirdPlaceMatch}
                    onChange={(hasThirdPlaceMatch) => onChange({ hasThirdPlaceMatch })}
                />
            ) : null}
        </>
    );
};
