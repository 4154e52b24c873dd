import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { groupQueries, setGroupLinkEnabled } from '../../services/groupService';
import { Button } from '../common/Button';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { InviteLinkSheet } from '../invites/InviteLinkSheet';
import { InviteOptionCard } from '../invites/InviteOptionCard';

export const GroupLinkCard = ({ group }) => {
    const linkSheet = useDisclosure();
    const linkQuery = useApiQuery(groupQueries.link(group.id));
    const creation = useGroupMutation(() => setGroupLinkEnabled(group.id, true), { onSuccess: linkSheet.open });
    const revocation = useGroupMutation(() => setGroupLinkEnabled(group.id, false), {
        successMessage: 'That link no longer works.',
    });

    const confirmRevoke = () =>
        revocation.confirmAndMutate({
            title: 'Revoke the group link?',
            message: 'It stops working wherever it was shared. You can make a new one afterwards.',
            confirmLabel: 'Revoke link',
        });

    const renderActions = ({ link }) => {
        if (!link) {
            return (
                <Button
                    label="Create group link"
                    icon="link"
                    variant="tinted"
                    isBusy={creation.isPending}
                    onPress={() => creation.mutate()}
                />
            );
        }
        return (
            <>
                <Row>
                    <Button
                        label="Show link"
                        icon="qr-code-outline"
                        variant="tinted"
                        fills
                        disabled={revocation.isPending}
                        onPress={linkSheet.open}
                    />
                    <Button
                        label="Revoke"
                        variant="outlined"
                        color="bad"
                        isBusy={revocation.isPending}
                        onPress={confirmRevoke}
                    />
                </Row>
                <InviteLinkSheet
                    title="Group link"
                    link={link}
                    targetTitle={group.name}
                    isOpen={linkSheet.isOpen}
                    onClose={linkSheet.close}
                />
            </>
        );
    };

    const outcome = group.type === 'public' ? 'join' : 'ask to join';
    return (
        <InviteOptionCard
            icon="link"
            title="Group link"
            description={`For other chats and posters. Any number of people can open it and ${outcome}.`}
        >
            <QueryView query={linkQuery} waitsForRefetch>
                {renderActions}
            </QueryView>
        </InviteOptionCard>
    );
};
