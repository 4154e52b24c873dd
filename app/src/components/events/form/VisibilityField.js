import { VISIBILITY_LABELS } from '@sevenish/core/events/labels';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { VISIBILITY_ICONS } from '../eventDisplay';

const HINTS = {
    invited: 'Only the people you invite can see it.',
    group: "The group's members and anyone you invite can see it.",
    public: 'Anyone can find it on the map, so pick a public place.',
};

export const VisibilityField = ({ groupId }) => {
    const visibility = useWatch({ name: 'visibility' });
    const options = Object.entries(VISIBILITY_LABELS)
        .filter(([value]) => value !== 'group' || groupId)
        .map(([value, label]) => ({ value, label, icon: VISIBILITY_ICONS[value] }));
    return (
        <FormField
            as={ChipsField}
            name="visibility"
            label="Who can see it"
            options={options}
            hint={HINTS[visibility]}
        />
    );
};
