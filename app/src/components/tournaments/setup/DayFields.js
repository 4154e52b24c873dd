import { addDays } from '@sevenish/core/time/calendarDate';
import { getZoneLabel } from '@sevenish/core/time/format';
import { endsAfterMidnight, MAX_DAY_COUNT } from '@sevenish/core/tournaments/playingHours';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { Button } from '../../common/Button';
import { DateField } from '../../common/DateField';
import { FormField } from '../../common/FormField';
import { Row } from '../../common/Row';
import { FieldGroup } from './FieldGroup';

export const DayFields = ({ timeZone }) => {
    const { fields, append, remove } = useFieldArray({ name: 'days' });
    const days = useWatch({ name: 'days' });
    const zoneLabel = getZoneLabel(useNow(), timeZone);

    const addDay = () => {
        const lastDay = days.at(-1);
        append({ ...lastDay, date: lastDay.date && addDays(lastDay.date, 1) }, { shouldFocus: false });
    };

    return (
        <>
            {fields.map((field, index) => (
                <FieldGroup
                    key={field.id}
                    icon="calendar"
                    title={`Day ${index + 1}`}
                    onRemove={fields.length > 1 ? () => remove(index) : null}
                >
                    <FormField as={DateField} name={`days.${index}.date`} label="Date" />
                    <Row style={styles.times}>
                        <FormField
                            as={DateField}
                            mode="time"
                            name={`days.${index}.startTime`}
                            label="From"
                            hint={zoneLabel}
                            style={styles.time}
                        />
                        <FormField
                            as={DateField}
                            mode="time"
                            name={`days.${index}.endTime`}
                            label="Until"
                            hint={days[index] && endsAfterMidnight(days[index]) ? 'On the next day' : null}
                            style={styles.time}
                        />
                    </Row>
                </FieldGroup>
            ))}
            {fields.length < MAX_DAY_COUNT ? (
                <Button label="Add a day" icon="add" variant="tinted" isCompact onPress={addDay} />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    times: { alignItems: 'flex-start' },
    time: { flex: 1 },
});
