import { CLUB_TYPES } from '@sevenish/core/groups/schemas';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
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

    const group = groupQuery.data;
    if (!group) {
        return (
            <Screen title="Edit group">
                <QueryView query={groupQuery} />
            </Screen>
        );
    }
    return (
        <GroupForm
            title="Edit group"
            submitLabel="Save"
            defaultValues={group}
            types={group.type === 'business' ? ['business'] : CLUB_TYPES}
            mutation={update}
        />
    );
};
