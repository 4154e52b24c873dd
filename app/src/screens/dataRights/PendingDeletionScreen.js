import { getErasureDate } from '@sevenish/core/dataRights/deletion';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ExportDataButton } from '../../components/dataRights/ExportDataButton';
import { useMe } from '../../contexts/MeContext';
import { useSession } from '../../contexts/SessionContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { accountQueries } from '../../services/accountService';
import { cancelDeletion } from '../../services/dataRightsService';

export const PendingDeletionScreen = () => {
    const me = useMe();
    const cancellation = useApiMutation(cancelDeletion, {
        invalidates: [accountQueries.me.path],
        successMessage: "Your account won't be deleted.",
    });
    const signOut = useApiMutation(useSession().signOut);
    const { date: erasureDate } = toWallClock(getErasureDate(me.deletionRequestedAt));
    const keepingEffect = me.suspendedAt
        ? 'If you keep it, it stays suspended.'
        : 'Keeping it brings back your profile, bonds and private chats.';

    return (
        <Screen title="Your account" background="card" leadingActions={[]}>
            <ScrollContent>
                <EmptyState
                    icon="hourglass-outline"
                    title="Keep your account?"
                    message={`You asked us to delete it, and it will be erased on ${formatCalendarDate(erasureDate)}. ${keepingEffect}`}
                />
                <Button label="Keep my account" isBusy={cancellation.isPending} onPress={() => cancellation.mutate()} />
                <ExportDataButton />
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
