import { GROUP_TYPE_LABELS } from '@sevenish/core/groups/labels';
import { setFilter } from '@sevenish/core/map/filters';
import { AgeRangeField } from '../common/AgeRangeField';
import { ChipsField } from '../common/ChipsField';
import { FilterSheet } from '../common/FilterSheet';
import { HobbyField } from '../common/HobbyField';
import { RadiusField } from '../common/RadiusField';

const KIND_OPTIONS = [
    { value: null, label: 'Both' },
    { value: 'group', label: 'Groups', icon: 'people-outline' },
    { value: 'event', label: 'Events', icon: 'calendar-outline' },
];

const GROUP_TYPE_OPTIONS = [
    { value: null, label: 'Any' },
    ...Object.entries(GROUP_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export const MapFilterSheet = ({ filters, onChange, ...sheetProps }) => {
    const bindFilter = (name) => ({
        value: filters[name],
        onChange: (value) => onChange(setFilter(filters, name, value)),
    });
    return (
        <FilterSheet {...sheetProps}>
            <RadiusField {...bindFilter('radiusKm')} />
            <ChipsField label="Show" options={KIND_OPTIONS} {...bindFilter('kind')} />
            <HobbyField anyLabel="Any hobby" {...bindFilter('hobby')} />
            <ChipsField label="Group type" options={GROUP_TYPE_OPTIONS} {...bindFilter('groupType')} />
            <AgeRangeField
                value={filters}
                onChange={(ageRange) => onChange({ ...filters, ...ageRange })}
                hint="Shows groups and events that are open to any of these ages."
            />
        </FilterSheet>
    );
};
