import { useDisclosure } from '../../hooks/useDisclosure';
import { PillTabs } from '../common/PillTabs';
import { Screen } from '../common/Screen';
import { BracketTab } from './bracket/BracketTab';
import { EntrantsTab } from './entrants/EntrantsTab';
import { ScheduleTab } from './matches/ScheduleTab';
import { OverviewTab } from './overview/OverviewTab';
import { TablesTab } from './tables/TablesTab';
import { TournamentMenuSheet } from './TournamentMenuSheet';
import { getEntrantsTitle } from './tournamentTexts';

function listTabs(tournament) {
    const { format } = tournament;
    const tableCount = format?.kind === 'swiss' ? 1 : format?.poolCount;
    return [
        { value: 'overview', label: 'Overview', icon: 'trophy', Content: OverviewTab },
        format && { value: 'schedule', label: 'Schedule', icon: 'calendar', Content: ScheduleTab },
        tableCount > 0 && {
            value: 'tables',
            label: tableCount > 1 ? 'Groups' : 'Standings',
            icon: 'podium',
            Content: TablesTab,
        },
        format?.qualifierCount > 0 && { value: 'bracket', label: 'Bracket', icon: 'git-network', Content: BracketTab },
        { value: 'entrants', label: getEntrantsTitle(tournament), icon: 'people', Content: EntrantsTab },
    ].filter(Boolean);
}

export const TournamentTabs = ({ tournament, tabName, onChangeTab }) => {
    const menu = useDisclosure();
    const tabs = listTabs(tournament);
    const { value, Content } = tabs.find((tab) => tab.value === tabName) ?? tabs[0];
    return (
        <Screen
            title={tournament.title}
            actions={[{ icon: 'ellipsis-vertical', label: 'Tournament options', onPress: menu.open }]}
        >
            <PillTabs tabs={tabs} value={value} onChange={onChangeTab} />
            <Content tournament={tournament} onChangeTab={onChangeTab} />
            <TournamentMenuSheet tournament={tournament} isOpen={menu.isOpen} onClose={menu.close} />
        </Screen>
    );
};
