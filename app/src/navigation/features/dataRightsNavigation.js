import { DataRightsRows } from '../../components/dataRights/DataRightsRows';
import { DeleteAccountScreen } from '../../screens/dataRights/DeleteAccountScreen';
import { PendingDeletionScreen } from '../../screens/dataRights/PendingDeletionScreen';

export const dataRightsNavigation = {
    memberRoutes: [{ name: 'DeleteAccount', path: 'settings/delete-account', component: DeleteAccountScreen }],
    pendingDeletionRoutes: [{ name: 'PendingDeletion', path: 'keep-account', component: PendingDeletionScreen }],
    slots: { 'settings.accountRows': [DataRightsRows] },
};
