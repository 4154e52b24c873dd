import { MAX_OPTION_COUNT } from '@sevenish/core/proposals/rules';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useVenueTimeZone } from '../../../hooks/events/useVenueTimeZone';
import { Button } from '../../common/Button';
import { DateTimeField } from '../../common/DateTimeField';
import { FieldFrame } from '../../common/FieldFrame';
import { FormField } from '../../common/FormField';
import { IconButton } from '../../common/IconButton';
import { TimeSuggestions } from './TimeSuggestions';

/** The suggested and the typed times of the venue at the form path `name`. With `isFull`, no more can be added. */
export const VenueTimeFields = ({ name, suggestions, isFull }) => {
    const { field, fieldState } = useController({ name: `${name}.suggestedTimes` });
    const customTimes = useFieldArray({ name: `${name}.customTimes` });
    const timeNames = customTimes.fields.map((_, index) => `${name}.customTimes.${index}.at`);
    const timeZone = useVenueTimeZone({ pointName: `${name}.point`, timeNames });

    const toggleTime = (at) =>
        field.onChange(field.value.includes(at) ? field.value.filter((other) => other !== at) : [...field.value, at]);

    const isAvailabilityKnown = suggestions.times.some(({ freeCount }) => freeCount > 0);
    const source = isAvailabilityKnown ? 'Based on who is usually free' : "You've no plans at these times";
    return (
        <>
            <FieldFrame
                label="When"
                error={timeNames.length === 0 ? fieldState.error?.message : undefined}
                hint={`${source}. Pick up to ${MAX_OPTION_COUNT}.`}
            >
                <TimeSuggestions
                    suggestions={suggestions}
                    selectedTimes={field.value}
                    isFull={isFull}
                    onToggle={toggleTime}
                />
            </FieldFrame>
            {customTimes.fields.map(({ id }, index) => (
                <View key={id}>
                    <FormField as={DateTimeField} name={timeNames[index]} label="Start" timeZone={timeZone} />
                    <IconButton
                        icon="close"
                        label="Remove this time"
                        color="quiet"
                        style={styles.removeButton}
                        onPress={() => customTimes.remove(index)}
                    />
                </View>
            ))}
            <Button
                label="Add your own time"
                icon="add"
                variant="tinted"
                isCompact
                disabled={isFull}
                onPress={() => customTimes.append({ at: null }, { shouldFocus: false })}
            />
        </>
    );
};

const styles = StyleSheet.create({
    removeButton: { position: 'absolute', top: -16, right: -10 },
});
