import { listVenueOptions, proposalFormSchema } from '@sevenish/core/proposals/formSchemas';
import { DEFAULT_DURATION_MINUTES } from '@sevenish/core/proposals/rules';
import { useWatch } from 'react-hook-form';
import { useSuggestions } from '../../../hooks/proposals/useSuggestions';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { describeSettings } from '../../../utils/proposals/labels';
import { ChipsField } from '../../common/ChipsField';
import { FormScreen } from '../../common/FormScreen';
import { Icon } from '../../common/Icon';
import { SettingsRow } from '../../common/SettingsRow';
import { SettingsFields } from './SettingsFields';
import { ThresholdFields } from './ThresholdFields';
import { EMPTY_VENUE, VenueListFields } from './VenueListFields';

const buildDefaultValues = ({ hobbyNames, capacity }, note) => ({
    hobby: { name: hobbyNames[0] },
    title: hobbyNames[0],
    durationMinutes: DEFAULT_DURATION_MINUTES,
    capacity,
    threshold: null,
    venues: [EMPTY_VENUE],
    note,
});

/**
 * The screen for a new proposal. `suggestions` is the response to `suggestionsRequest`, and `mutation` gets the
 * output of proposalFormSchema. `header` and `children` surround the fields. Other props go to FormScreen.
 */
export const ProposalForm = ({ suggestions, suggestionsRequest, note = '', header, children, ...screenProps }) => {
    const { hobbyNames, isPrivate } = suggestions;
    const form = useSchemaForm(proposalFormSchema, buildDefaultValues(suggestions, note));
    const hobbyName = useWatch({ control: form.control, name: 'hobby.name' });
    const settings = useDisclosure();
    const hobbyQuery = useSuggestions(
        { ...suggestionsRequest, params: { hobby: hobbyName } },
        { enabled: hobbyName !== hobbyNames[0] },
    );

    const changeHobby = (name) => {
        if (form.getValues('title') === hobbyName) {
            form.setValue('title', name);
        }
        form.setValue('hobby.name', name);
    };

    return (
        <FormScreen form={form} submitIcon="paper-plane" {...screenProps}>
            {header}
            {hobbyNames.length > 1 ? (
                <ChipsField
                    label="What"
                    options={hobbyNames.map((name) => ({ value: name, label: name, hobbyName: name }))}
                    value={hobbyName}
                    onChange={changeHobby}
                />
            ) : null}
            <VenueListFields
                suggestions={suggestions}
                places={(hobbyQuery.data ?? suggestions).places}
                hobbyName={hobbyName}
            />
            {suggestions.canSetThreshold ? (
                <ThresholdFields getOptions={() => listVenueOptions(form.getValues('venues'))} />
            ) : null}
            {settings.isOpen ? (
                <SettingsFields isPrivate={isPrivate} />
            ) : (
                <SettingsRow
                    icon="options-outline"
                    title={isPrivate ? 'Title and length' : 'Title, length and capacity'}
                    description={`${hobbyName} · ${describeSettings(buildDefaultValues(suggestions), isPrivate)}`}
                    trailing={<Icon name="chevron-down" color="quiet" />}
                    onPress={settings.open}
                />
            )}
            {children}
        </FormScreen>
    );
};
