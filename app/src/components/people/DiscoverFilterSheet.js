import { DEFAULT_RADIUS_KM } from '@sevenish/core/common/schemas';
import { LEVEL_LABELS, LEVELS } from '@sevenish/core/hobbies/schemas';
import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { EMPTY_CRITERIA } from '../../hooks/people/useDiscoverFilters';
import { FreeTimesField } from '../accounts/FreeTimesField';
import { ChipsField } from '../common/ChipsField';
import { FilterSheet } from '../common/FilterSheet';
import { RadiusField } from '../common/RadiusField';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));

export const DiscoverFilterSheet = ({ filters, onApply, isOpen, onClose }) => {
    const me = useMe();
    const [edits, setEdits] = useState({});
    const draft = { ...filters, ...edits };
    const bindFilter = (name) => ({
        value: draft[name],
        onChange: (value) => setEdits((current) => ({ ...current, [name]: value })),
    });

    const hobbyOptions = [
        { value: null, label: 'All my hobbies' },
        ...me.hobbies.map(({ name }) => ({ value: name, label: name, hobbyName: name })),
    ];
    const timePresets = me.freeTimes.length > 0 ? [{ label: "When I'm free", freeTimes: me.freeTimes }] : [];

    const closeSheet = () => {
        setEdits({});
        onClose();
    };
    const applyDraft = () => {
        onApply(draft);
        closeSheet();
    };

    return (
        <FilterSheet
            isOpen={isOpen}
            onClose={closeSheet}
            onReset={() => setEdits({ ...EMPTY_CRITERIA, radiusKm: DEFAULT_RADIUS_KM })}
            onApply={applyDraft}
        >
            <RadiusField {...bindFilter('radiusKm')} />
            <ChipsField label="Hobby" options={hobbyOptions} {...bindFilter('hobby')} />
            <ChipsField label="Level" options={LEVEL_OPTIONS} isMultiple {...bindFilter('levels')} />
            <FreeTimesField label="Usually free" presets={timePresets} {...bindFilter('freeTimes')} />
        </FilterSheet>
    );
};
