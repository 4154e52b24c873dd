import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import { ReportList } from '../../components/safety/moderation/ReportList';
import { SuspensionList } from '../../components/safety/moderation/SuspensionList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { safetyQueries } from '../../services/safetyService';

export const ModerationScreen = ({ navigation, route }) => {
    const { data: status } = useApiQuery(safetyQueries.moderatorStatus);
    const tabs = [
        { value: 'open', label: 'Waiting', count: status?.openCount },
        { value: 'closed', label: 'Decided' },
        { value: 'suspended', label: 'Suspended' },
    ];
    const { value: tab } = tabs.find(({ value }) => value === route.params?.tab) ?? tabs[0];
    return (
        <Screen title="Moderation">
            <Tabs tabs={tabs} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
            {tab === 'suspended' ? <SuspensionList /> : <ReportList key={tab} status={tab} />}
        </Screen>
    );
};
