import { TournamentQueryScreen } from '../../components/tournaments/TournamentQueryScreen';
import { TournamentTabs } from '../../components/tournaments/TournamentTabs';

export const TournamentScreen = ({ navigation, route }) => (
    <TournamentQueryScreen title="Tournament" route={route}>
        {(tournament) => (
            <TournamentTabs
                tournament={tournament}
                tabName={route.params.tab}
                onChangeTab={(tab) => navigation.setParams({ tab })}
            />
        )}
    </TournamentQueryScreen>
);
