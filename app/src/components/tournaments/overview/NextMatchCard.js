import { CHESS_COLOURS, formatCourt } from '@sevenish/core/tournaments/labels';
import { GUTTER } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Column } from '../../common/Column';
import { Gradient } from '../../common/Gradient';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';
import { EntrantAvatar } from '../EntrantAvatar';
import { formatStart } from '../tournamentTexts';

export const NextMatchCard = ({ tournament }) => {
    const styles = useStyles();
    const openScreen = useOpenTournamentScreen(tournament);
    const { myNextMatch: match, myEntrant, timetable, scoring } = tournament;
    if (match.status === 'walkover') {
        return <Banner icon="cafe-outline" message={`You have the bye in round ${match.round}. It counts as a win.`} />;
    }
    const ownIndex = match.sides.findIndex((side) => side.entrant?.id === myEntrant.id);
    const opponent = match.sides[1 - ownIndex];
    const needsConfirmation = myEntrant.isCaptain && opponent.report && !match.sides[ownIndex].report;
    const details = [
        match.label,
        scoring.preset === 'chess' && `You have ${CHESS_COLOURS[ownIndex]}`,
        needsConfirmation && 'Confirm the score',
    ];
    return (
        <Touchable onPress={() => openScreen('TournamentMatch', { matchNumber: match.number })}>
            <Gradient style={styles.card}>
                <Column gap={0}>
                    <AppText variant="small" color="onGradient" isBold>
                        Your next match:{' '}
                    </AppText>
                    <AppText variant="display" color="onGradient">
                        {formatStart(match.startsAt, tournament)}, {formatCourt(match, timetable)}
                    </AppText>
                </Column>
                <Row gap={12} style={styles.opponent}>
                    {opponent.entrant ? <EntrantAvatar entrant={opponent.entrant} style={styles.avatar} /> : null}
                    <Column gap={0} fills>
                        <AppText color="onGradient" isBold numberOfLines={2}>
                            v {opponent.label}
                        </AppText>
                        <AppText variant="small" color="onGradient">
                            {details.filter(Boolean).join(' · ')}
                        </AppText>
                    </Column>
                    <Icon name="chevron-forward" color="onGradient" />
                </Row>
            </Gradient>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 12, padding: GUTTER, borderRadius: 16 },
    opponent: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.onGradientTint },
    avatar: { borderWidth: 2, borderColor: colors.onGradient },
}));
