import { canCreateEvents } from '@sevenish/core/groups/permissions';
import { useFormContext } from 'react-hook-form';
import { useOwnGroups } from '../../../hooks/events/useOwnGroups';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { toGroupOption } from '../eventDisplay';
import { getDefaultVisibility } from './eventFormValues';

const NO_GROUP_OPTION = { value: null, label: 'No group' };

export const EventGroupField = () => {
    const { setValue } = useFormContext();
    const groups = useOwnGroups().filter(canCreateEvents);
    if (groups.length === 0) {
        return null;
    }

    const selectGroup = (groupId) => {
        setValue('groupId', groupId, { shouldDirty: true });
        setValue('visibility', getDefaultVisibility(groupId));
        setValue('coHostIds', []);
        if (groupId) {
            setValue('hobby', { name: groups.find((group) => group.id === groupId).hobby.name });
        }
    };

    return (
        <FormField
            as={ChipsField}
            name="groupId"
            label="Group"
            isScrollable
            options={[NO_GROUP_OPTION, ...groups.map(toGroupOption)]}
            onChange={selectGroup}
        />
    );
};
