import { manageMember } from '../../services/groupService';
import { showSuccessToast } from '../../utils/toasts';
import { useGroupMutation } from './useGroupMutation';

/** Returns a function that asks for confirmation and then makes `person` the group's leader. */
export function useConfirmHandOver(groupId) {
    const handOver = useGroupMutation((person) => manageMember({ groupId, userId: person.id, action: 'make-leader' }), {
        onSuccess: (result, person) => showSuccessToast(`The new leader is ${person.displayName}.`),
    });
    return (person) => {
        const question = {
            title: `Make ${person.displayName} the leader?`,
            message: 'Only they will be able to edit the group, close it or hand it back. You stay as a co-organiser.',
            confirmLabel: 'Hand over',
        };
        handOver.confirmAndMutate(question, person);
    };
}
