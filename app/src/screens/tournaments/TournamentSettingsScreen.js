import { SettingsForm } from '../../components/tournaments/setup/SettingsForm';
import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';

export const TournamentSettingsScreen = ({ route }) => (
    <TournamentQueryScreen title="Entries and scoring" route={route} isHostOnly waitsForRefetch>
        {(tournament) => <SettingsForm tournament={tournament} />}
    </TournamentQueryScreen>
);
