import { useMe } from '../../../contexts/MeContext';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';

const HIT_SLOP = 10;

/** The reactions under a message, as one button that shows who gave them. */
export const ReactionSummary = ({ reactions, onPress }) => {
    const styles = useStyles();
    const { id: userId } = useMe();
    const counts = reactions.map(({ emoji, userIds }) => `${emoji} ${userIds.length}`);
    return (
        <Touchable
            aria-label={`Reactions: ${counts.join(', ')}`}
            hitSlop={HIT_SLOP}
            onPress={onPress}
            style={styles.list}
        >
            {reactions.map(({ emoji, userIds }) => (
                <Row key={emoji} gap={4} style={[styles.pill, userIds.includes(userId) && styles.ownPill]}>
                    <AppText variant="small">{emoji}</AppText>
                    <AppText variant="caption" isBold>
                        {userIds.length}
                    </AppText>
                </Row>
            ))}
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: '100%', marginTop: -4, paddingHorizontal: 8 },
    pill: {
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: 14,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    ownPill: { borderColor: colors.brand },
}));
