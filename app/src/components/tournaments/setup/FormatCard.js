import { formatCount } from '@sevenish/core/common/text';
import { FORMAT_LABELS, formatOrdinal } from '@sevenish/core/tournaments/labels';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { Touchable } from '../../common/Touchable';
import { formatMinutes, formatStart } from '../tournamentTexts';

const FORMAT_ICONS = {
    knockout: 'git-network',
    groups: 'grid',
    round_robin: 'sync',
    swiss: 'shuffle',
    double_elimination: 'git-compare',
};

function describeQualifiers({ poolCount, qualifierCount }) {
    const directCount = Math.floor(qualifierCount / poolCount);
    const wildcardCount = qualifierCount % poolCount;
    const wildcardText =
        wildcardCount > 0 ? ` and ${formatCount(wildcardCount, `best ${formatOrdinal(directCount + 1)} place`)}` : '';
    return `${formatCount(poolCount, 'group')}. ${directCount === 1 ? 'The winners' : `The top ${directCount}`}${wildcardText} go through.`;
}

function describeFormat(format) {
    switch (format.kind) {
        case 'groups':
            return describeQualifiers(format);
        case 'round_robin':
            return format.poolCount > 1
                ? `${format.poolCount} groups, then a play-off of their winners.`
                : 'Everyone plays everyone.';
        case 'swiss':
            return `${formatCount(format.roundCount, 'round')} against others on the same score.`;
        default:
            return format.kind === 'knockout' ? 'Out after one defeat.' : 'Out after two defeats.';
    }
}

const formatGameRange = ({ minGameCount, maxGameCount }) =>
    minGameCount === maxGameCount
        ? `${formatCount(minGameCount, 'game')} each`
        : `${minGameCount}–${maxGameCount} games each`;

/** One format's plan. `children`, its options, show while it is selected. */
export const FormatCard = ({ tournament, kind, plan, problem, isSelected, onSelect, children }) => {
    const styles = useStyles();
    return (
        <Card style={[styles.card, isSelected && styles.selected]}>
            <Touchable
                role="radio"
                aria-checked={isSelected}
                disabled={!plan}
                onPress={onSelect}
                style={styles.summary}
            >
                <Row gap={12}>
                    <IconDisc icon={FORMAT_ICONS[kind]} />
                    <Column gap={0} fills>
                        <AppText isBold>{FORMAT_LABELS[kind]}</AppText>
                        <AppText variant="small" color="quiet">
                            {problem ?? describeFormat(plan.format)}
                        </AppText>
                    </Column>
                    <Icon
                        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                        size={24}
                        color={isSelected ? 'brand' : 'quiet'}
                    />
                </Row>
                {plan ? (
                    <Row wraps gap={6}>
                        {plan.overrunMinutes === 0 ? (
                            <Tag icon="checkmark-circle" label="Fits" color="good" />
                        ) : (
                            <Tag
                                icon="warning"
                                label={`${formatMinutes(plan.overrunMinutes)} too long`}
                                color="caution"
                            />
                        )}
                        <Tag icon="flag" label={`Ends: ${formatStart(plan.endsAt, tournament)}`} />
                        <Tag label={formatGameRange(plan)} />
                        <Tag label={formatCount(plan.matchCount, 'match', 'matches')} />
                    </Row>
                ) : null}
            </Touchable>
            {isSelected && plan ? children : null}
        </Card>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { padding: 14, borderWidth: 2, borderColor: colors.card },
    selected: { borderColor: colors.brand },
    summary: { gap: 12 },
}));
