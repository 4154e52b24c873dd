import { ANSWER_LABELS } from '@sevenish/core/events/labels';
import { StyleSheet } from 'react-native';
import { PillTabs } from '../../components/common/PillTabs';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { AttendeeList } from '../../components/events/attendance/AttendeeList';
import { GUTTER } from '../../constants/theme';
import { useEvent } from '../../hooks/events/useEvent';
import { useSearch } from '../../hooks/useSearch';

function listTabs({ goingCount, maybeCount, waitingCount, isHost }) {
    const hostTabs = [
        { value: 'none', label: 'No answer' },
        { value: 'no', label: ANSWER_LABELS.no },
    ];
    return [
        { value: 'going', label: `${ANSWER_LABELS.going} (${goingCount})` },
        { value: 'waiting', label: `${ANSWER_LABELS.waiting} (${waitingCount})` },
        { value: 'maybe', label: `${ANSWER_LABELS.maybe} (${maybeCount})` },
        ...(isHost ? hostTabs : []),
    ];
}

export const EventAttendeesScreen = ({ navigation, route }) => {
    const eventQuery = useEvent(route.params.eventId);
    const { searchQuery, searchProps } = useSearch();

    const renderAttendees = (event) => {
        const tabs = listTabs(event);
        const { value: answer } = tabs.find(({ value }) => value === route.params.tab) ?? tabs[0];
        return (
            <>
                <PillTabs tabs={tabs} value={answer} onChange={(tab) => navigation.setParams({ tab })} />
                <SearchField label="Search by name" {...searchProps} style={styles.search} />
                <AttendeeList
                    key={answer}
                    event={event}
                    answer={answer}
                    searchQuery={searchQuery}
                    onShowUnanswered={() => navigation.setParams({ tab: 'none' })}
                />
            </>
        );
    };

    return (
        <Screen title="Attendees">
            <QueryView query={eventQuery}>{renderAttendees}</QueryView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    search: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
