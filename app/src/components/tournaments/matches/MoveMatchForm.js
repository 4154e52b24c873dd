import { useNavigation } from '@react-navigation/native';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { slotSchema } from '@sevenish/core/tournaments/inputSchemas';
import { COURT_LABELS } from '@sevenish/core/tournaments/labels';
import { findVenue } from '@sevenish/core/tournaments/timetable';
import { useWatch } from 'react-hook-form';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { moveMatch, tournamentQueries } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Column } from '../../common/Column';
import { DateTimeField } from '../../common/DateTimeField';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { NumberField } from '../../common/NumberField';
import { VenueField } from '../VenueField';

export const MoveMatchForm = ({ tournament, match }) => {
    const { eventId, timetable, timeZone } = tournament;
    const { number, sides, startsAt, venueId, court } = match;
    const navigation = useNavigation();
    const form = useSchemaForm(slotSchema, { startsAt, venueId, court });
    const values = useWatch({ control: form.control });
    const { data: slot, success: isComplete } = slotSchema.safeParse(values);
    const clashQuery = useApiQuery(tournamentQueries.clashes(eventId, number, slot), {
        enabled: isComplete,
        meta: { isPersisted: false },
    });
    const clashes = clashQuery.data?.items;
    const acceptsClashes = clashes?.length > 0;
    const move = useTournamentMutation(
        tournament,
        (_, input) => moveMatch(eventId, { ...input, number, acceptsClashes }),
        {
            successMessage: 'Match moved. The players have been told.',
            onSuccess: () => navigation.goBack(),
        },
    );

    return (
        <FormScreen
            title={`Move match ${number}`}
            form={form}
            mutation={move}
            submitLabel={acceptsClashes ? 'Move anyway' : 'Move the match'}
            submitIcon="swap-horizontal"
        >
            <AppText variant="subtitle">{sides.map(({ label }) => isolateRightToLeft(label)).join(' v ')}</AppText>
            <FormField as={DateTimeField} name="startsAt" label="Start" timeZone={timeZone} />
            <FormField as={VenueField} name="venueId" timetable={timetable} />
            <FormField
                as={NumberField}
                name="court"
                label={COURT_LABELS[timetable.courtKind]}
                min={1}
                max={findVenue(timetable, values.venueId).courtCount}
            />
            <Column>
                {clashQuery.error ? (
                    <Banner icon="alert-circle-outline" color="bad" message={clashQuery.error.message} />
                ) : null}
                {clashes?.length === 0 ? (
                    <Banner icon="checkmark-circle-outline" color="good" message="No clashes." />
                ) : null}
                {clashes?.map(({ message }) => (
                    <Banner key={message} icon="warning-outline" color="caution" message={message} />
                ))}
            </Column>
        </FormScreen>
    );
};
