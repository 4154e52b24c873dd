import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { useOwnGroups } from '../../hooks/events/useOwnGroups';
import { groupQueries } from '../../services/groupService';
import { ChipsField } from '../common/ChipsField';
import { BondPicker } from '../people/BondPicker';
import { PersonPicker } from '../people/PersonPicker';
import { toGroupOption } from './eventDisplay';

const BONDS_OPTION = { value: null, label: 'Bonds', icon: 'heart-outline' };

/** Picks user ids among the member's bonds and groups, starting in `groupId`. `isGroupOnly` offers only that group. */
export const EventPeoplePicker = ({ groupId, isGroupOnly = false, excludedIds = [], ...fieldProps }) => {
    const me = useMe();
    const [sourceGroupId, setSourceGroupId] = useState(groupId);
    const groupOptions = useOwnGroups().map(toGroupOption);
    // The preselected group comes first, where it shows without scrolling.
    groupOptions.sort((first, second) => (second.value === groupId) - (first.value === groupId));
    const pickerProps = { ...fieldProps, excludedIds: [me.id, ...excludedIds] };
    return (
        <>
            {isGroupOnly || groupOptions.length === 0 ? null : (
                <ChipsField
                    label="Choose from"
                    isScrollable
                    options={[BONDS_OPTION, ...groupOptions]}
                    value={sourceGroupId}
                    onChange={setSourceGroupId}
                />
            )}
            {sourceGroupId ? (
                <PersonPicker
                    key={sourceGroupId}
                    label="Group members"
                    noun="member"
                    emptyMessage="Nobody is left to choose in this group."
                    getRequest={(query) => groupQueries.members(sourceGroupId, { status: 'active', query })}
                    {...pickerProps}
                />
            ) : (
                <BondPicker label="Your bonds" {...pickerProps} />
            )}
        </>
    );
};
