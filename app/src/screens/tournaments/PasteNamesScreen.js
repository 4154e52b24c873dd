import { PasteForm } from '../../components/tournaments/entrants/PasteForm';
import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';

export const PasteNamesScreen = ({ route }) => (
    <TournamentQueryScreen title="Paste names" route={route} isHostOnly>
        {(tournament) => <PasteForm tournament={tournament} />}
    </TournamentQueryScreen>
);
