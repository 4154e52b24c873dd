import { formatCount } from '@sevenish/core/common/text';
import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { TeamShirt } from './TeamShirt';

/** A team with its score and its players (`children`). `onJoin` is absent unless the viewer may join it. */
export const TeamCard = ({ team, isOwnTeam, isWinner, onJoin, children }) => {
    const styles = useStyles();
    return (
        <View role="group" aria-label={team.name} style={[styles.card, isOwnTeam && styles.ownCard]}>
            <Column gap={0} style={styles.header}>
                <Row>
                    <TeamShirt color={team.color} size={36} />
                    {team.score === null ? null : (
                        <AppText variant="display" style={styles.score}>
                            {team.score}
                        </AppText>
                    )}
                </Row>
                <Row gap={4} style={styles.nameRow}>
                    {isWinner ? <Icon name="trophy" size={16} color="brand" /> : null}
                    <AppText isBold isCentered numberOfLines={2} style={styles.name}>
                        {team.name}
                    </AppText>
                </Row>
                <AppText variant="caption" color={isOwnTeam ? 'brandText' : 'quiet'} isCentered>
                    {isOwnTeam ? `Your team of ${team.playerCount}` : formatCount(team.playerCount, 'player')}
                </AppText>
            </Column>
            <View style={styles.players}>{children}</View>
            {onJoin ? (
                <Button label="Join" aria-label={`Join ${team.name}`} variant="tinted" isCompact onPress={onJoin} />
            ) : null}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { flexGrow: 1, gap: 4, padding: 8, borderWidth: 1, borderRadius: 16, borderColor: colors.outline },
    ownCard: { borderColor: colors.brand },
    header: { alignItems: 'center', padding: 8, borderRadius: 12, backgroundColor: colors.field },
    score: { fontSize: 32, lineHeight: 40 },
    nameRow: { maxWidth: '100%' },
    name: { flexShrink: 1, minWidth: 0 },
    players: { flexGrow: 1 },
}));
