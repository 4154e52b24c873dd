import { useApiList } from '../../../hooks/useApiList';
import { tournamentQueries } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { HistoryRow } from '../HistoryRow';

export const MatchHistoryCard = ({ tournament, match }) => {
    const entries = useApiList(tournamentQueries.history(tournament.eventId, { matchNumber: match.number })).data
        ?.items;
    if (!entries?.length) {
        return null;
    }
    return (
        <Card>
            <AppText role="heading" aria-level={2} variant="subtitle">
                History
            </AppText>
            {entries.map((entry) => (
                <HistoryRow key={entry.id} entry={entry} />
            ))}
        </Card>
    );
};
