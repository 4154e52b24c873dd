import { hasPermission } from '@sevenish/core/groups/permissions';
import { CLUB_TYPES } from '@sevenish/core/groups/schemas';
import { NoPermissionState } from '../../components/common/NoPermissionState';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { GroupForm } from '../../components/groups/GroupForm';
import { useGroup } from '../../hooks/groups/useGroup';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { updateGroup } from '../../services/groupService';

const TITLE = 'Edit group';

export const EditGroupScreen = ({ navigation, route }) => {
    const { groupId } = route.params;
    const groupQuery = useGroup(groupId);
    const update = useGroupMutation((changes) => updateGroup(groupId, changes), {
        successMessage: 'Group saved.',
        onSuccess: () => navigation.goBack(),
    });

    const renderForm = (group) => {
        if (!hasPermission(group.role, 'editGroup')) {
            return (
                <Screen title={TITLE}>
                    <NoPermissionState message="Only the group's leader can edit it." />
                </Screen>
            );
        }
        return (
            <GroupForm
                title={TITLE}
                submitLabel="Save"
                defaultValues={group}
                types={group.type === 'business' ? ['business'] : CLUB_TYPES}
                mutation={update}
            />
        );
    };

    return (
        <QueryScreen title={TITLE} query={groupQuery} waitsForRefetch>
            {renderForm}
        </QueryScreen>
    );
};
