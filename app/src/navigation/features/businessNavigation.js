import { SharingBanners } from '../../components/business/positions/SharingBanners';
import { LocationSharingProvider } from '../../contexts/LocationSharingContext';
import { deferComponent } from '../deferComponent';

export const businessNavigation = {
    memberRoutes: [
        { name: 'BusinessSetup', path: 'business', component: deferComponent('BusinessSetupScreen') },
        { name: 'EditBusiness', path: 'business/edit', component: deferComponent('EditBusinessScreen') },
        {
            name: 'BusinessDashboard',
            path: 'groups/:groupId/dashboard',
            component: deferComponent('BusinessDashboardScreen'),
        },
        {
            name: 'ChargeCustomer',
            path: 'groups/:groupId/charges/new',
            component: deferComponent('ChargeCustomerScreen'),
        },
        {
            name: 'ChangeCredit',
            path: 'groups/:groupId/customers/:customerId/credit/:kind(cash|spend)/:currency',
            component: deferComponent('ChangeCreditScreen'),
        },
        { name: 'EventSpend', path: 'groups/:groupId/event-spends/new', component: deferComponent('EventSpendScreen') },
        { name: 'CreateTask', path: 'groups/:groupId/tasks/new', component: deferComponent('CreateTaskScreen') },
        { name: 'EditTask', path: 'groups/:groupId/tasks/:taskId', component: deferComponent('EditTaskScreen') },
        {
            name: 'GroupDocuments',
            path: 'groups/:groupId/documents',
            component: deferComponent('GroupDocumentsScreen'),
        },
        { name: 'MyPayments', path: 'payments', component: deferComponent('MyPaymentsScreen') },
        { name: 'Ledger', path: 'credits/:balanceId', component: deferComponent('LedgerScreen') },
    ],
    providers: [LocationSharingProvider],
    slots: {
        'profile.rows': [deferComponent('BusinessProfileRows')],
        'group.top': [deferComponent('DashboardButton'), deferComponent('UnpaidChargesBanner')],
        'group.sections': [deferComponent('BusinessGroupSections')],
        'event.sections': [deferComponent('SharingSection')],
        'event.checkInFooter': [deferComponent('EventSpendFooter')],
        'screen.banners': [SharingBanners],
    },
};
