import { capitalize } from '@sevenish/core/common/text';
import { formatCourt } from '@sevenish/core/tournaments/labels';
import { StyleSheet } from 'react-native';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { formatStart } from '../tournamentTexts';
import { MatchSideRow } from './MatchSideRow';
import { getMatchDescription, getMatchTag } from './matchTexts';

export const MatchCard = ({ tournament, match, showsStart = true }) => {
    const openScreen = useOpenTournamentScreen(tournament);
    const tag = getMatchTag(match);
    const details = [
        showsStart && formatStart(match.startsAt, tournament),
        match.court && capitalize(formatCourt(match, tournament.timetable)),
    ];
    return (
        <Card
            aria-label={getMatchDescription(match, tournament)}
            onPress={() => openScreen('TournamentMatch', { matchNumber: match.number })}
            style={styles.card}
        >
            <Row wraps gap={4} style={styles.header}>
                <AppText variant="caption" isBold>
                    {details.filter(Boolean).join(' · ')}
                </AppText>
                <AppText variant="caption" color="quiet">
                    {match.label} · Match {match.number}
                </AppText>
            </Row>
            <MatchSideRow tournament={tournament} match={match} sideIndex={0} />
            <MatchSideRow tournament={tournament} match={match} sideIndex={1} />
            {tag ? <Tag {...tag} style={styles.tag} /> : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 8, paddingVertical: 12 },
    header: { justifyContent: 'space-between' },
    tag: { alignSelf: 'flex-start' },
});
