import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../common/Column';
import { DateField } from '../../common/DateField';
import { FieldFrame } from '../../common/FieldFrame';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

// While a year is being typed digit by digit, the input reports years such as 0020.
const MIN_COMPLETE_DATE = '1900';

/** An optional due date. `value` is the ISO instant at which that day ends, or null. */
export const DueDateField = ({ value, onChange, error }) => {
    const [date, setDate] = useState(value ? toWallClock(value).date : '');

    const updateDate = (nextDate) => {
        setDate(nextDate);
        onChange(nextDate >= MIN_COMPLETE_DATE ? fromWallClock({ date: nextDate, time: '23:59' }).toISOString() : null);
    };

    return (
        <FieldFrame error={error}>
            <Row style={styles.row}>
                <Column fills>
                    <DateField label="Due date (optional)" value={date} onChange={updateDate} />
                </Column>
                {date ? (
                    <IconButton
                        icon="close-circle"
                        label="Remove the due date"
                        color="quiet"
                        onPress={() => updateDate('')}
                    />
                ) : null}
            </Row>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end' },
});
