import { useNavigation } from '@react-navigation/native';
import { MAX_PASTED_LENGTH, pasteFormSchema } from '@sevenish/core/tournaments/inputSchemas';
import { parsePastedNames } from '@sevenish/core/tournaments/pastedNames';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useApiList } from '../../../hooks/useApiList';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { addPastedEntrants, tournamentQueries } from '../../../services/tournamentService';
import { Banner } from '../../common/Banner';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { formatEntrantCount } from '../tournamentTexts';
import { VenueField } from '../VenueField';
import { PastePreview } from './PastePreview';

export const PasteForm = ({ tournament }) => {
    const { eventId, timetable, counts, maxEntrants } = tournament;
    const navigation = useNavigation();
    const entrants = useApiList(tournamentQueries.entrants(eventId)).data?.items;
    const form = useSchemaForm(pasteFormSchema, {
        text: '',
        venueId: timetable.venues[0].id,
        isNamePublic: tournament.arePastedNamesPublic,
    });
    const text = useWatch({ control: form.control, name: 'text' });
    const parsed = useMemo(
        () =>
            parsePastedNames(
                text.slice(0, MAX_PASTED_LENGTH),
                entrants?.map((entrant) => entrant.name),
            ),
        [text, entrants],
    );
    const names = parsed.rows.filter((row) => row.status === 'new').map((row) => row.name);
    const overflowCount = counts.entered + names.length - maxEntrants;
    const add = useTournamentMutation(
        tournament,
        (_, { venueId, isNamePublic }) => addPastedEntrants(eventId, { names, venueId, isNamePublic }),
        {
            successMessage: 'Names added.',
            onSuccess: () => navigation.goBack(),
        },
    );

    return (
        <FormScreen
            title="Paste names"
            form={form}
            mutation={add}
            submitLabel={names.length > 0 ? `Add ${formatEntrantCount(tournament, names.length)}` : 'Add'}
            submitIcon="add"
            isSubmitDisabled={names.length === 0}
        >
            <FormField
                as={TextField}
                name="text"
                label="Names"
                placeholder="One on each line"
                hint="Paste a list from a message, or a column from a spreadsheet."
                multiline
                numberOfLines={6}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FormField as={VenueField} name="venueId" label="Venue for their group matches" timetable={timetable} />
            <FormField
                as={SwitchRow}
                name="isNamePublic"
                title="No under-18 is named here"
                description="Only then can these names appear on a public results page."
            />
            {names.length > 0 && overflowCount > 0 ? (
                <Banner
                    icon="hourglass-outline"
                    color="caution"
                    message={`That is ${overflowCount} over the limit of ${maxEntrants}.${tournament.format ? '' : ' They will join the waitlist.'}`}
                    action={{ label: 'Change', onPress: () => navigation.navigate('TournamentSettings', { eventId }) }}
                />
            ) : null}
            <PastePreview {...parsed} />
        </FormScreen>
    );
};
