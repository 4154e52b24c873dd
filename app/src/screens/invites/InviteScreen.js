import { findStatusRefusal } from '@sevenish/core/invites/inviteText';
import { useCallback, useEffect } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Spinner } from '../../components/common/Spinner';
import { InviteSummary } from '../../components/invites/InviteSummary';
import { useSlotEntries } from '../../contexts/SlotsContext';
import { useInvite } from '../../hooks/invites/useInvite';

const REDIRECTING_STATUSES = ['joined', 'reusable'];

/**
 * Features declare `{ kind, getRoute(targetId), outsiderActionLabel }` in the slot "invite.targets".
 * `outsiderActionLabel` is set only if the target's page can be opened without a usable invite.
 */
export const InviteScreen = ({ navigation, route }) => {
    const { code } = route.params;
    const { query, acceptance } = useInvite(code);
    const { status, targetKind, targetId } = query.data ?? {};
    const target = useSlotEntries('invite.targets').find(({ kind }) => kind === targetKind);
    const isRedirecting = REDIRECTING_STATUSES.includes(status);
    const refusal = findStatusRefusal(status) ?? acceptance.error;

    const openTarget = useCallback(() => {
        const { name, params } = target.getRoute(targetId);
        navigation.replace(name, params);
    }, [navigation, target, targetId]);

    useEffect(() => {
        if (isRedirecting) {
            openTarget();
        }
    }, [isRedirecting, openTarget]);

    const renderInvite = (invite) => (
        <>
            <ScrollContent isFlush>
                <InviteSummary invite={invite} />
            </ScrollContent>
            <Footer>
                {refusal ? <Banner icon="alert-circle-outline" color="caution" message={refusal.message} /> : null}
                {status === 'open' ? (
                    <Button
                        label="Accept invite"
                        icon="checkmark"
                        isBusy={acceptance.isPending}
                        onPress={() => acceptance.mutate(code)}
                    />
                ) : null}
                {status !== 'open' && target.outsiderActionLabel ? (
                    <Button label={target.outsiderActionLabel} onPress={openTarget} />
                ) : null}
                <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
            </Footer>
        </>
    );

    return (
        <Screen title="Invitation" background="card">
            {isRedirecting ? <Spinner /> : <QueryView query={query}>{renderInvite}</QueryView>}
        </Screen>
    );
};
