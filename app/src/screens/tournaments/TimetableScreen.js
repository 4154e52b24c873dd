import { TimetableForm } from '../../components/tournaments/setup/TimetableForm';
import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';

export const TimetableScreen = ({ route }) => (
    <TournamentQueryScreen title="Venues and hours" route={route} isHostOnly waitsForRefetch>
        {(tournament) => <TimetableForm tournament={tournament} />}
    </TournamentQueryScreen>
);
