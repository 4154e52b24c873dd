import { formatDayTime } from '@sevenish/core/time/format';
import { Column } from '../../common/Column';
import { FieldFrame } from '../../common/FieldFrame';
import { Icon } from '../../common/Icon';
import { SettingsRow } from '../../common/SettingsRow';

function describeAttendance({ startsAt, timeZone, checkedInCount, spentCount }) {
    const attendance = `${formatDayTime(startsAt, { timeZone })} · ${checkedInCount} checked in`;
    return spentCount > 0 ? `${attendance}, ${spentCount} already spent` : attendance;
}

/** Picks the id of one of `events`. `onSelectEvent` also gets the event. */
export const AttendedEventField = ({ events, value, onChange, onSelectEvent, error }) => {
    const selectEvent = (event) => {
        onChange(event.id);
        onSelectEvent(event);
    };
    return (
        <FieldFrame label="Event" error={error}>
            <Column role="radiogroup" aria-label="Event" gap={0}>
                {events.map((event) => (
                    <SettingsRow
                        key={event.id}
                        role="radio"
                        aria-checked={event.id === value}
                        icon="calendar-outline"
                        title={event.title}
                        description={describeAttendance(event)}
                        trailing={
                            event.id === value ? (
                                <Icon name="radio-button-on" size={24} color="brand" />
                            ) : (
                                <Icon name="radio-button-off" size={24} color="quiet" />
                            )
                        }
                        onPress={() => selectEvent(event)}
                    />
                ))}
            </Column>
        </FieldFrame>
    );
};
