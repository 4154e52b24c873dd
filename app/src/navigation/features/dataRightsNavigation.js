import { deferComponent } from '../deferComponent';

const deletionRoute = {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    component: deferComponent('DeleteAccountScreen'),
};

export const dataRightsNavigation = {
    memberRoutes: [deletionRoute],
    suspensionRoutes: [
        { name: 'Suspension', path: 'suspended', component: deferComponent('SuspensionScreen') },
        deletionRoute,
    ],
    pendingDeletionRoutes: [
        { name: 'PendingDeletion', path: 'keep-account', component: deferComponent('PendingDeletionScreen') },
    ],
    slots: { 'settings.accountRows': [deferComponent('DataRightsRows')] },
};
