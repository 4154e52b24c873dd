import { formatOrdinal } from '@sevenish/core/tournaments/labels';
import { View } from 'react-native';
import { GUTTER } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Gradient } from '../../common/Gradient';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { EntrantAvatar } from '../EntrantAvatar';

const STEPS = [
    { rank: 2, height: 48, avatarSize: 48 },
    { rank: 1, height: 72, avatarSize: 64 },
    { rank: 3, height: 36, avatarSize: 48 },
];

export const PodiumCard = ({ podium }) => {
    const styles = useStyles();

    const renderStep = ({ rank, height, avatarSize }) => {
        const entrants = podium.filter((entry) => entry.rank === rank).map((entry) => entry.entrant);
        return (
            <Column key={rank} gap={6} fills style={styles.column}>
                {rank === 1 ? <Icon name="trophy" size={28} color="onGradient" /> : null}
                <Row gap={2}>
                    {entrants.map((entrant) => (
                        <EntrantAvatar
                            key={entrant.id}
                            entrant={entrant}
                            size={entrants.length > 1 ? 36 : avatarSize}
                            style={styles.avatar}
                        />
                    ))}
                </Row>
                {entrants.map((entrant) => (
                    <AppText
                        key={entrant.id}
                        variant={rank === 1 ? 'small' : 'caption'}
                        color="onGradient"
                        isBold
                        isCentered
                        numberOfLines={2}
                        style={styles.name}
                    >
                        {entrant.name}
                    </AppText>
                ))}
                <View style={[styles.step, { minHeight: height }]}>
                    <AppText variant={rank === 1 ? 'display' : 'subtitle'} color="onGradient">
                        {rank}
                    </AppText>
                </View>
            </Column>
        );
    };

    const champion = podium.find(({ rank }) => rank === 1)?.entrant;
    const label = podium.map(({ rank, entrant }) => `${formatOrdinal(rank)}: ${entrant.name}`).join(', ');
    return (
        <Gradient style={styles.card}>
            <AppText role="heading" aria-level={2} variant="title" color="onGradient" isCentered numberOfLines={3}>
                {champion ? `Champion: ${champion.name}` : 'The final was not played'}
            </AppText>
            <Row accessible role="img" aria-label={label} gap={4} style={styles.steps}>
                {STEPS.map(renderStep)}
            </Row>
        </Gradient>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 12, paddingTop: 20, paddingHorizontal: GUTTER, borderRadius: 16 },
    steps: { alignItems: 'flex-end' },
    column: { alignItems: 'center' },
    avatar: { borderWidth: 2, borderColor: colors.onGradient },
    name: { alignSelf: 'stretch' },
    step: {
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: 12,
        borderTopRightRadius: 12,
        backgroundColor: colors.onGradientTint,
    },
}));
