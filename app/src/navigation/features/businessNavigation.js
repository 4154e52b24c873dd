import { BusinessGroupSections } from '../../components/business/BusinessGroupSections';
import { BusinessProfileRows } from '../../components/business/BusinessProfileRows';
import { DashboardButton } from '../../components/business/DashboardButton';
import { SharingBanners } from '../../components/business/positions/SharingBanners';
import { SharingSection } from '../../components/business/positions/SharingSection';
import { LocationSharingProvider } from '../../contexts/LocationSharingContext';
import { BusinessDashboardScreen } from '../../screens/business/BusinessDashboardScreen';
import { BusinessSetupScreen } from '../../screens/business/BusinessSetupScreen';
import { ChangeCreditScreen } from '../../screens/business/ChangeCreditScreen';
import { ChargeCustomerScreen } from '../../screens/business/ChargeCustomerScreen';
import { CreateTaskScreen } from '../../screens/business/CreateTaskScreen';
import { EditBusinessScreen } from '../../screens/business/EditBusinessScreen';
import { EditTaskScreen } from '../../screens/business/EditTaskScreen';
import { EventSpendScreen } from '../../screens/business/EventSpendScreen';
import { GroupDocumentsScreen } from '../../screens/business/GroupDocumentsScreen';
import { LedgerScreen } from '../../screens/business/LedgerScreen';
import { MyPaymentsScreen } from '../../screens/business/MyPaymentsScreen';

export const businessNavigation = {
    memberRoutes: [
        { name: 'BusinessSetup', path: 'business', component: BusinessSetupScreen },
        { name: 'EditBusiness', path: 'business/edit', component: EditBusinessScreen },
        { name: 'BusinessDashboard', path: 'groups/:groupId/dashboard', component: BusinessDashboardScreen },
        { name: 'ChargeCustomer', path: 'groups/:groupId/charges/new', component: ChargeCustomerScreen },
        {
            name: 'ChangeCredit',
            path: 'groups/:groupId/customers/:customerId/credit/:kind(cash|spend)/:currency',
            component: ChangeCreditScreen,
        },
        { name: 'EventSpend', path: 'groups/:groupId/event-spends/new', component: EventSpendScreen },
        { name: 'CreateTask', path: 'groups/:groupId/tasks/new', component: CreateTaskScreen },
        { name: 'EditTask', path: 'groups/:groupId/tasks/:taskId', component: EditTaskScreen },
        { name: 'GroupDocuments', path: 'groups/:groupId/documents', component: GroupDocumentsScreen },
        { name: 'MyPayments', path: 'payments', component: MyPaymentsScreen },
        { name: 'Ledger', path: 'credits/:balanceId', component: LedgerScreen },
    ],
    providers: [LocationSharingProvider],
    slots: {
        'profile.rows': [BusinessProfileRows],
        'group.top': [DashboardButton],
        'group.sections': [BusinessGroupSections],
        'event.sections': [SharingSection],
        'screen.banners': [SharingBanners],
    },
};
