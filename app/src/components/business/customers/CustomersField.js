import { useState } from 'react';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Chip } from '../../common/Chip';
import { FieldFrame } from '../../common/FieldFrame';
import { Row } from '../../common/Row';
import { SelectBox } from '../SelectBox';
import { CustomerPickerSheet } from './CustomerPickerSheet';

// More chips than this would push the amount off a small screen.
const MAX_CHIP_COUNT = 4;

/** Picks customers. `value` is their ids, and `initialNamesById` names those it starts with. */
export const CustomersField = ({ groupId, initialNamesById, value, onChange, error }) => {
    const picker = useDisclosure();
    const [namesById, setNamesById] = useState(initialNamesById);

    const addPeople = (people) => {
        setNamesById({ ...namesById, ...Object.fromEntries(people.map(({ id, displayName }) => [id, displayName])) });
        onChange([...new Set([...value, ...people.map((person) => person.id)])]);
    };
    const removePerson = (personId) => onChange(value.filter((id) => id !== personId));

    return (
        <FieldFrame label="Customers" error={error}>
            <SelectBox
                label="Customers"
                icon="people-outline"
                text={value.length > 0 ? `${value.length} chosen` : 'Choose one or several'}
                isPlaceholder={value.length === 0}
                error={error}
                onPress={picker.open}
            />
            {value.length > 0 && value.length <= MAX_CHIP_COUNT ? (
                <Row wraps>
                    {value.map((id) => (
                        <Chip
                            key={id}
                            role="button"
                            aria-label={`Remove ${namesById[id]}`}
                            label={namesById[id]}
                            icon="close"
                            isSelected
                            onPress={() => removePerson(id)}
                        />
                    ))}
                </Row>
            ) : null}
            <CustomerPickerSheet
                title="Who are you charging?"
                groupId={groupId}
                selectedIds={value}
                onSelect={(person) => (value.includes(person.id) ? removePerson(person.id) : addPeople([person]))}
                onSelectAll={addPeople}
                onClear={() => onChange([])}
                isOpen={picker.isOpen}
                onClose={picker.close}
            />
        </FieldFrame>
    );
};
