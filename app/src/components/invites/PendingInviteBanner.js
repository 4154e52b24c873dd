import { findStatusRefusal, getInviteSentence } from '@sevenish/core/invites/inviteText';
import { useApiQuery } from '../../hooks/useApiQuery';
import { INVITE_QUERY_OPTIONS, inviteQueries } from '../../services/inviteService';
import { Banner } from '../common/Banner';

/** Tells a signed-out person what the invite `code` will do after sign-in. */
export const PendingInviteBanner = ({ code, onDismiss }) => {
    const { data: invite, error } = useApiQuery(inviteQueries.publicPreview(code), INVITE_QUERY_OPTIONS);
    const action = { label: 'Dismiss', onPress: onDismiss };
    const refusal = error?.status === 404 ? error : findStatusRefusal(invite?.status);
    if (refusal) {
        return <Banner icon="alert-circle-outline" color="caution" message={refusal.message} action={action} />;
    }
    const invitation = invite ? `${getInviteSentence(invite)}.` : 'Your invite is saved.';
    return <Banner icon="ticket-outline" message={`${invitation} Sign in to continue.`} action={action} />;
};
