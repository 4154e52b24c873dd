import { describeSuspension } from '@sevenish/core/moderation/labels';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ExportDataButton } from '../../components/dataRights/ExportDataButton';
import { useMe } from '../../contexts/MeContext';
import { useSession } from '../../contexts/SessionContext';
import { useOpenLegalPage } from '../../hooks/accounts/useOpenLegalPage';
import { useApiMutation } from '../../hooks/useApiMutation';

export const SuspensionScreen = ({ navigation }) => {
    const me = useMe();
    const openLegalPage = useOpenLegalPage();
    const signOut = useApiMutation(useSession().signOut);

    return (
        <Screen title="Your account" background="card" leadingActions={[]}>
            <ScrollContent>
                <EmptyState
                    icon="shield-outline"
                    title="Account suspended"
                    message={`${describeSuspension(me.suspensionReason)} Other members can't see or reach you.`}
                />
                <Button label="Appeal" role="link" onPress={() => openLegalPage('contact')} />
                <ExportDataButton />
                <Button
                    label="Request account deletion"
                    variant="outlined"
                    color="bad"
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
                <Button label="Sign out" variant="plain" isBusy={signOut.isPending} onPress={() => signOut.mutate()} />
            </ScrollContent>
        </Screen>
    );
};
