import { getDefaultAgeRange } from '@sevenish/core/groups/ageRange';
import { getDefaultMembersCreateEvents } from '@sevenish/core/groups/permissions';
import { CLUB_TYPES } from '@sevenish/core/groups/schemas';
import { GroupForm } from '../../components/groups/GroupForm';
import { useMe } from '../../contexts/MeContext';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { createGroup } from '../../services/groupService';

const DEFAULT_MAX_MEMBERS = 30;

export const CreateGroupScreen = ({ navigation, route }) => {
    const me = useMe();
    const creation = useGroupMutation(createGroup, {
        successMessage: 'Your group is open. Now invite some people!',
        onSuccess: (group) => navigation.replace('Group', { groupId: group.id }),
    });
    const types = me.isBusiness ? [...CLUB_TYPES, 'business'] : CLUB_TYPES;
    const type = types.includes(route.params?.type) ? route.params.type : 'public';
    const defaultValues = {
        name: '',
        description: '',
        hobby: { name: me.hobbies[0].name },
        type,
        point: null,
        areaLabel: '',
        ...getDefaultAgeRange(me.isMinor),
        maxMembers: DEFAULT_MAX_MEMBERS,
        membersCreateEvents: getDefaultMembersCreateEvents(type),
        coverFileId: null,
    };
    return (
        <GroupForm
            title="New group"
            submitLabel="Create group"
            defaultValues={defaultValues}
            types={types}
            mutation={creation}
        />
    );
};
