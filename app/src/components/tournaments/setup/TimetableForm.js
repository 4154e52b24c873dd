import { useNavigation } from '@react-navigation/native';
import { capitalize } from '@sevenish/core/common/text';
import { MAX_MATCH_MINUTES, timetableSchema } from '@sevenish/core/tournaments/inputSchemas';
import { COURT_PLURALS } from '@sevenish/core/tournaments/labels';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { saveTimetable } from '../../../services/tournamentService';
import { Banner } from '../../common/Banner';
import { ChipsField } from '../../common/ChipsField';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { NumberField } from '../../common/NumberField';
import { DayFields } from './DayFields';
import { VenueFields } from './VenueFields';

const COURT_KIND_OPTIONS = Object.entries(COURT_PLURALS).map(([value, plural]) => ({
    value,
    label: capitalize(plural),
}));

const STEP_MINUTES = 5;

export const TimetableForm = ({ tournament }) => {
    const navigation = useNavigation();
    const form = useSchemaForm(timetableSchema, tournament.timetable);
    const save = useTournamentMutation(tournament, saveTimetable, {
        successMessage: 'Saved.',
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen title="Venues and hours" form={form} mutation={save} submitLabel="Save">
            {tournament.format ? (
                <Banner
                    color="caution"
                    icon="warning-outline"
                    message="A change here gives every unplayed match a new time, including those you moved. The players are told."
                />
            ) : null}
            <FormField as={ChipsField} name="courtKind" label="Played on" options={COURT_KIND_OPTIONS} />
            <VenueFields hobbyName={tournament.hobbyName} />
            <FormField
                as={NumberField}
                name="matchMinutes"
                label="Match length in minutes"
                min={STEP_MINUTES}
                max={MAX_MATCH_MINUTES}
                step={STEP_MINUTES}
                hint="Include the changeover."
            />
            <FormField
                as={NumberField}
                name="restMinutes"
                label="Minimum rest in minutes"
                max={MAX_MATCH_MINUTES}
                step={STEP_MINUTES}
            />
            <DayFields timeZone={tournament.timeZone} />
        </FormScreen>
    );
};
