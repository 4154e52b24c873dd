import { getErasureDate } from '@sevenish/core/dataRights/deletion';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useMe } from '../../contexts/MeContext';
import { useSession } from '../../contexts/SessionContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useShareFile } from '../../hooks/useShareFile';
import { accountQueries } from '../../services/accountService';
import { cancelDeletion, EXPORT_DOWNLOAD } from '../../services/dataRightsService';

export const PendingDeletionScreen = () => {
    const me = useMe();
    const cancellation = useApiMutation(cancelDeletion, {
        invalidates: [accountQueries.me.path],
        successMessage: 'Welcome back.',
    });
    const signOut = useApiMutation(useSession().signOut);
    const sharing = useShareFile();
    const { date: erasureDate } = toWallClock(getErasureDate(me.deletionRequestedAt));

    return (
        <Screen title="Your account" background="card" leadingActions={[]}>
            <ScrollContent>
                <EmptyState
                    icon="hourglass-outline"
                    title="Keep your account?"
                    message={`You asked us to delete it, and it will be erased on ${formatCalendarDate(erasureDate)}. Keeping it brings back your profile, bonds and private chats.`}
                />
                <Button label="Keep my account" isBusy={cancellation.isPending} onPress={() => cancellation.mutate()} />
                <Button
                    label="Export data"
                    variant="outlined"
                    isBusy={sharing.isPending}
                    onPress={() => sharing.mutate(EXPORT_DOWNLOAD)}
                />
                <Button
                    label="Sign out and let it be erased"
                    variant="plain"
                    isBusy={signOut.isPending}
                    onPress={() => signOut.mutate()}
                />
            </ScrollContent>
        </Screen>
    );
};
