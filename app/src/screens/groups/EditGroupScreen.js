import { CLUB_TYPES } from '@sevenish/core/groups/schemas';
import { QueryScreen } from '../../components/common/QueryScreen';
import { GroupForm } from '../../components/groups/GroupForm';
import { useGroup } from '../../hooks/groups/useGroup';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { updateGroup } from '../../services/groupService';

export const EditGroupScreen = ({ navigation, route }) => {
    const { groupId } = route.params;
    const groupQuery = useGroup(groupId);
    const update = useGroupMutation((changes) => updateGroup(groupId, changes), {
        successMessage: 'Group saved.',
        onSuccess: () => navigation.goBack(),
    });

    return (
        <QueryScreen title="Edit group" query={groupQuery}>
            {(group) => (
                <GroupForm
                    title="Edit group"
                    submitLabel="Save"
                    defaultValues={group}
                    types={group.type === 'business' ? ['business'] : CLUB_TYPES}
                    mutation={update}
                />
            )}
        </QueryScreen>
    );
};
