import { entrantChangeSchema } from '@sevenish/core/tournaments/inputSchemas';
import { findVenue } from '@sevenish/core/tournaments/timetable';
import { useState } from 'react';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { pickChangedValues } from '../../../utils/formValues';
import { Button } from '../../common/Button';
import { FormField } from '../../common/FormField';
import { NumberField } from '../../common/NumberField';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { VenueField } from '../VenueField';

/** The form for a new entry, or for changing `entrant`. It is mounted while open, so it starts from current values. */
export const EntrySheet = ({ tournament, entrant, hasName, title, submitLabel, isBusy, onSubmit, onClose }) => {
    const { timetable, format, counts, isHost, entrantKind } = tournament;
    const hasVenue = !format && timetable.venues.length > 1;
    const hasSeed = !format && isHost && entrant?.status === 'entered';
    const [initialValues] = useState(() => ({
        name: hasName ? (entrant?.name ?? '') : undefined,
        venueId: hasVenue ? findVenue(timetable, entrant?.venueId).id : undefined,
        seed: hasSeed ? entrant.seed : undefined,
    }));
    const { control, handleSubmit } = useSchemaForm(entrantChangeSchema, initialValues);
    // A cached entrant may predate a new seeding, which an unchanged seed must not undo.
    const submitEntry = handleSubmit((values) => onSubmit(entrant ? pickChangedValues(values, initialValues) : values));
    return (
        <Sheet
            title={title}
            isOpen
            onClose={onClose}
            footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitEntry} />}
        >
            {hasName ? (
                <FormField
                    control={control}
                    as={TextField}
                    name="name"
                    label={entrantKind === 'team' ? 'Team name' : 'Name'}
                    autoCapitalize="words"
                />
            ) : null}
            {hasSeed ? (
                <FormField
                    control={control}
                    as={NumberField}
                    name="seed"
                    label="Seed"
                    min={1}
                    max={counts.entered}
                    hint="1 is the strongest. The others move to make room."
                />
            ) : null}
            {hasVenue ? (
                <FormField
                    control={control}
                    as={VenueField}
                    name="venueId"
                    label="Venue for the group matches"
                    timetable={timetable}
                    hint={`The finals are at ${timetable.venues[0].name}.`}
                />
            ) : null}
        </Sheet>
    );
};
