import { deferComponent } from '../deferComponent';

export const dataRightsNavigation = {
    memberRoutes: [
        { name: 'DeleteAccount', path: 'settings/delete-account', component: deferComponent('DeleteAccountScreen') },
    ],
    pendingDeletionRoutes: [
        { name: 'PendingDeletion', path: 'keep-account', component: deferComponent('PendingDeletionScreen') },
    ],
    slots: { 'settings.accountRows': [deferComponent('DataRightsRows')] },
};
