import { useNavigation } from '@react-navigation/native';
import { MAX_ENTRANT_COUNT, MAX_TEAM_SIZE, settingsSchema } from '@sevenish/core/tournaments/inputSchemas';
import { ENTRANT_NOUNS } from '@sevenish/core/tournaments/labels';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { changeSettings } from '../../../services/tournamentService';
import { pickChangedValues } from '../../../utils/formValues';
import { ChipsField } from '../../common/ChipsField';
import { Column } from '../../common/Column';
import { FormField } from '../../common/FormField';
import { FormScreen } from '../../common/FormScreen';
import { NumberField } from '../../common/NumberField';
import { SwitchRow } from '../../common/SwitchRow';
import { ScoringField } from './ScoringField';

const ENTRANT_KIND_OPTIONS = [
    { value: 'team', label: 'Teams', icon: 'people-outline' },
    { value: 'individual', label: 'Individual players', icon: 'person-outline' },
];

export const SettingsForm = ({ tournament }) => {
    const { counts, format } = tournament;
    const navigation = useNavigation();
    const [initialValues] = useState(() => settingsSchema.parse(tournament));
    const form = useSchemaForm(settingsSchema, initialValues);
    const entrantKind = useWatch({ control: form.control, name: 'entrantKind' });
    const save = useTournamentMutation(
        tournament,
        (eventId, values) => changeSettings(eventId, pickChangedValues(values, initialValues)),
        {
            successMessage: 'Saved.',
            onSuccess: () => navigation.goBack(),
        },
    );
    const isTeam = entrantKind === 'team';
    return (
        <FormScreen title="Entries and scoring" form={form} mutation={save} submitLabel="Save">
            {format ? null : (
                <FormField
                    as={ChipsField}
                    name="entrantKind"
                    label="Who enters"
                    options={ENTRANT_KIND_OPTIONS.filter(
                        ({ value }) => counts.entered === 0 || value === tournament.entrantKind,
                    )}
                    hint={counts.entered > 0 ? 'This can change only while nobody has entered.' : null}
                />
            )}
            <FormField
                as={NumberField}
                name="maxEntrants"
                label={`Maximum ${ENTRANT_NOUNS[entrantKind]}s`}
                min={2}
                max={MAX_ENTRANT_COUNT}
                hint="Later entries join a waitlist. The event's own capacity counts people."
            />
            {isTeam ? (
                <FormField
                    as={NumberField}
                    name="maxTeamSize"
                    label="Maximum players in a team"
                    min={1}
                    max={MAX_TEAM_SIZE}
                />
            ) : null}
            <FormField as={ScoringField} name="scoring" isPresetLocked={counts.played > 0} />
            <Column gap={0}>
                <FormField
                    as={SwitchRow}
                    name="allowsReports"
                    icon="create-outline"
                    title={isTeam ? 'Captains report scores' : 'Players report scores'}
                    description="One side reports and the other confirms."
                />
                <FormField
                    as={SwitchRow}
                    name="isNational"
                    icon="flag-outline"
                    title="National tournament"
                    description="Listed across the country, at any distance, for those who may see the event."
                />
            </Column>
        </FormScreen>
    );
};
