import { Planner } from '../../components/tournaments/setup/Planner';
import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';

export const PlannerScreen = ({ route }) => (
    <TournamentQueryScreen title="Choose a format" route={route} isHostOnly>
        {(tournament) => <Planner tournament={tournament} />}
    </TournamentQueryScreen>
);
