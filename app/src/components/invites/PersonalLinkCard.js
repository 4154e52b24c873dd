import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createInviteLink } from '../../services/inviteService';
import { Button } from '../common/Button';
import { InviteLinkSheet } from './InviteLinkSheet';
import { InviteOptionCard } from './InviteOptionCard';

export const PersonalLinkCard = ({ target, targetTitle }) => {
    const linkSheet = useDisclosure();
    const creation = useApiMutation(createInviteLink, { onSuccess: linkSheet.open });
    return (
        <InviteOptionCard
            icon="ticket"
            title="Personal invite"
            description="Lets one person straight in, even if they don't have Sevenish yet."
        >
            <Button
                label="Create an invite"
                icon="qr-code-outline"
                isBusy={creation.isPending}
                onPress={() => creation.mutate(target)}
            />
            {creation.data ? (
                <InviteLinkSheet
                    title="Personal invite"
                    link={creation.data}
                    targetTitle={targetTitle}
                    isOpen={linkSheet.isOpen}
                    onClose={linkSheet.close}
                />
            ) : null}
        </InviteOptionCard>
    );
};
