import { findLimitRefusal } from '@sevenish/core/groups/limits';
import { groupRefusals } from '@sevenish/core/groups/refusals';
import { useMe } from '../../contexts/MeContext';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinGroup, leaveGroup, manageMember } from '../../services/groupService';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { JoinRequestSheet } from './JoinRequestSheet';

/** The main action of a group's page for someone who is not a member. */
export const OutsiderActions = ({ group }) => {
    const me = useMe();
    const requestSheet = useDisclosure();
    const joining = useGroupMutation(joinGroup, { successMessage: `Welcome to ${group.name}!` });
    const withdrawal = useGroupMutation(leaveGroup, { successMessage: 'Request withdrawn.' });
    const declining = useGroupMutation(manageMember, { successMessage: 'Invite declined.' });

    if (group.isBanned) {
        return <Banner icon="ban-outline" color="bad" message={groupRefusals.banned().message} />;
    }
    if (group.membershipStatus === 'invited') {
        return (
            <Row>
                <Button
                    label="Accept invite"
                    icon="checkmark"
                    fills
                    isBusy={joining.isPending}
                    onPress={() => joining.mutate(group.id)}
                />
                <Button
                    label="Decline"
                    variant="tinted"
                    color="text"
                    isBusy={declining.isPending}
                    onPress={() => declining.mutate({ groupId: group.id, userId: me.id, action: 'uninvite' })}
                />
            </Row>
        );
    }
    if (group.type === 'public') {
        return (
            <Button
                label="Join"
                icon="enter-outline"
                isBusy={joining.isPending}
                onPress={() => joining.mutate(group.id)}
            />
        );
    }
    if (group.membershipStatus === 'requested') {
        const action = { label: 'Withdraw', isBusy: withdrawal.isPending, onPress: () => withdrawal.mutate(group.id) };
        return (
            <Banner icon="time-outline" message="Request sent. We'll tell you when it's answered." action={action} />
        );
    }
    // A request takes a note, so its refusal is shown before the member writes one.
    const refusal = findLimitRefusal(group, me.birthDate, new Date());
    if (refusal && !requestSheet.isOpen) {
        return <Banner color="caution" message={refusal.message} />;
    }
    return (
        <>
            <Button label="Request to join" icon="hand-right-outline" onPress={requestSheet.open} />
            <JoinRequestSheet group={group} isOpen={requestSheet.isOpen} onClose={requestSheet.close} />
        </>
    );
};
