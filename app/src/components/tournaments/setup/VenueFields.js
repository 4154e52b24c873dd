import { MAX_COURT_COUNT, MAX_VENUE_COUNT } from '@sevenish/core/tournaments/inputSchemas';
import { COURT_PLURALS } from '@sevenish/core/tournaments/labels';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { FormField } from '../../common/FormField';
import { NumberField } from '../../common/NumberField';
import { TextField } from '../../common/TextField';
import { FieldGroup } from './FieldGroup';
import { VenuePointField } from './VenuePointField';

export const VenueFields = ({ hobbyName }) => {
    // The default key name, "id", would hide each venue's own id.
    const { fields: venues, append, remove } = useFieldArray({ name: 'venues', keyName: 'key' });
    const courtKind = useWatch({ name: 'courtKind' });
    const addVenue = () =>
        append(
            { id: Math.max(...venues.map((venue) => venue.id)) + 1, name: '', courtCount: 2, point: null },
            { shouldFocus: false },
        );
    return (
        <>
            {venues.map((venue, index) => (
                <FieldGroup
                    key={venue.key}
                    icon="location"
                    title={index === 0 ? 'Main venue' : `Regional venue ${index}`}
                    onRemove={index > 0 ? () => remove(index) : null}
                >
                    <FormField as={TextField} name={`venues.${index}.name`} label="Name" />
                    <FormField
                        as={NumberField}
                        name={`venues.${index}.courtCount`}
                        label={`Number of ${COURT_PLURALS[courtKind]}`}
                        min={1}
                        max={MAX_COURT_COUNT}
                    />
                    {index > 0 ? (
                        <FormField as={VenuePointField} name={`venues.${index}.point`} hobbyName={hobbyName} />
                    ) : null}
                </FieldGroup>
            ))}
            {venues.length < MAX_VENUE_COUNT ? (
                <FieldFrame
                    hint={
                        venues.length > 1
                            ? 'Entrants choose the venue of their group. The finals follow at the main venue, on the next playing day.'
                            : null
                    }
                >
                    <Button label="Add a regional venue" icon="add" variant="tinted" isCompact onPress={addVenue} />
                </FieldFrame>
            ) : null}
        </>
    );
};
