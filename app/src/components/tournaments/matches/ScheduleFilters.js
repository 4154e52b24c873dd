import { capitalize } from '@sevenish/core/common/text';
import { COURT_PLURALS, formatCourt } from '@sevenish/core/tournaments/labels';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../../constants/theme';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Row';
import { getEntrantNoun } from '../tournamentTexts';
import { CourtPickerSheet } from './CourtPickerSheet';
import { EntrantPickerSheet } from './EntrantPickerSheet';

/** `filter` has `court` (`{ venueId, court }`) and `entrant`, each null for all. */
export const ScheduleFilters = ({ tournament, filter: { court, entrant }, onChange }) => {
    const { timetable } = tournament;
    const courtSheet = useDisclosure();
    const entrantSheet = useDisclosure();
    const applyChanges = (changes) => {
        courtSheet.close();
        entrantSheet.close();
        onChange(changes);
    };
    return (
        <Row style={styles.bar}>
            <Chip
                role="button"
                icon="location-outline"
                label={court ? capitalize(formatCourt(court, timetable)) : `All ${COURT_PLURALS[timetable.courtKind]}`}
                isSelected={court !== null}
                onPress={courtSheet.open}
            />
            <Chip
                role="button"
                icon="people-outline"
                label={entrant?.name ?? `All ${getEntrantNoun(tournament)}s`}
                isSelected={entrant !== null}
                onPress={entrantSheet.open}
            />
            <CourtPickerSheet
                timetable={timetable}
                value={court}
                onChange={(value) => applyChanges({ court: value })}
                isOpen={courtSheet.isOpen}
                onClose={courtSheet.close}
            />
            <EntrantPickerSheet
                tournament={tournament}
                value={entrant}
                onChange={(value) => applyChanges({ entrant: value })}
                isOpen={entrantSheet.isOpen}
                onClose={entrantSheet.close}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    bar: { flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
