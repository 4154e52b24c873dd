import { hasPermission } from '@sevenish/core/groups/permissions';
import { CreditsTab } from '../../components/business/credits/CreditsTab';
import { CustomersTab } from '../../components/business/customers/CustomersTab';
import { DashboardMenuSheet } from '../../components/business/DashboardMenuSheet';
import { DocumentsTab } from '../../components/business/documents/DocumentsTab';
import { LogTab } from '../../components/business/log/LogTab';
import { PaymentsTab } from '../../components/business/payments/PaymentsTab';
import { LiveMapTab } from '../../components/business/positions/LiveMapTab';
import { TasksTab } from '../../components/business/tasks/TasksTab';
import { PillTabs } from '../../components/common/PillTabs';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLiveResource } from '../../hooks/useLiveResource';
import { businessQueries } from '../../services/businessService';

const TABS = [
    { value: 'customers', label: 'Customers', icon: 'people', permission: 'viewDashboard', Content: CustomersTab },
    { value: 'payments', label: 'Payments', icon: 'card', permission: 'manageMoney', Content: PaymentsTab },
    { value: 'credits', label: 'Credits', icon: 'wallet', permission: 'manageMoney', Content: CreditsTab },
    { value: 'tasks', label: 'Tasks', icon: 'checkbox', permission: 'manageTasks', Content: TasksTab },
    { value: 'documents', label: 'Documents', icon: 'folder', permission: 'manageDocuments', Content: DocumentsTab },
    { value: 'log', label: 'Log', icon: 'time', permission: 'viewLog', Content: LogTab },
    { value: 'map', label: 'Map', icon: 'map', permission: 'viewPositions', Content: LiveMapTab },
];

function listTabs({ role, requestCount, overdueTaskCount }) {
    const countsByTab = { customers: requestCount, tasks: overdueTaskCount };
    const permittedTabs = TABS.filter((tab) => hasPermission(role, tab.permission));
    return permittedTabs.map((tab) => ({ ...tab, count: countsByTab[tab.value] }));
}

export const BusinessDashboardScreen = ({ navigation, route }) => {
    const { groupId, tab: requestedTab } = route.params;
    const query = useApiQuery(businessQueries.dashboard(groupId));
    useLiveResource('groups', groupId);
    const menu = useDisclosure();
    const menuAction = { icon: 'ellipsis-vertical', label: 'Chat, events and group page', onPress: menu.open };

    const renderDashboard = (dashboard) => {
        const tabs = listTabs(dashboard);
        const { value, Content } = tabs.find((tab) => tab.value === requestedTab) ?? tabs[0];
        return (
            <>
                <PillTabs tabs={tabs} value={value} onChange={(tab) => navigation.setParams({ tab })} />
                <Content dashboard={dashboard} />
                <DashboardMenuSheet dashboard={dashboard} isOpen={menu.isOpen} onClose={menu.close} />
            </>
        );
    };

    return (
        <Screen title={query.data?.groupName ?? 'Dashboard'} actions={query.data ? [menuAction] : []}>
            <QueryView query={query}>{renderDashboard}</QueryView>
        </Screen>
    );
};
