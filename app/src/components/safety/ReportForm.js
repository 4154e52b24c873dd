import { useNavigation } from '@react-navigation/native';
import { MAX_DETAILS_LENGTH, reportInputSchema } from '@sevenish/core/moderation/schemas';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PEOPLE_PATHS } from '../../services/peopleService';
import { sendReport } from '../../services/safetyService';
import { Banner } from '../common/Banner';
import { FormField } from '../common/FormField';
import { FormScreen } from '../common/FormScreen';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { ReasonField } from './ReasonField';
import { TargetPreview } from './TargetPreview';

const EMERGENCY_REASONS = ['child_safety', 'violence'];

const EVIDENCE_NOTES = {
    user: 'Sevenish moderators will see this profile and your recent private messages with them.',
    message: 'Sevenish moderators will see this message and the ones around it.',
    group: "Sevenish moderators will see this group's details, but not its chat.",
    event: "Sevenish moderators will see this event's details, but not its chat.",
    document: 'Sevenish moderators will see this document.',
};

export const ReportForm = ({ title, targetKind, targetId, preview }) => {
    const navigation = useNavigation();
    const form = useSchemaForm(reportInputSchema, {
        targetKind,
        targetId,
        reason: null,
        details: '',
        shouldBlock: false,
    });
    const reason = useWatch({ control: form.control, name: 'reason' });
    const mutation = useApiMutation(sendReport, {
        invalidates: PEOPLE_PATHS,
        successMessage: "Report sent. We'll tell you what we decide.",
        // A block can close the thread or the event from which this form was opened.
        onSuccess: (report, { shouldBlock }) => (shouldBlock ? navigation.popToTop() : navigation.goBack()),
    });
    return (
        <FormScreen title={title} form={form} mutation={mutation} submitLabel="Send report" submitIcon="flag">
            <TargetPreview targetKind={targetKind} preview={preview} />
            <FormField as={ReasonField} name="reason" label="What's wrong?" />
            {EMERGENCY_REASONS.includes(reason) ? (
                <Banner
                    icon="call"
                    color="bad"
                    message="If someone is in danger now, call your local emergency number first."
                />
            ) : null}
            {preview.canBlock ? (
                <FormField
                    as={SwitchRow}
                    name="shouldBlock"
                    icon="ban-outline"
                    title={`Also block ${preview.person.displayName}`}
                    description="They can't find you or message you privately."
                />
            ) : null}
            <FormField
                as={TextField}
                name="details"
                label="What happened?"
                hint={reason === 'other' ? undefined : 'Optional, but it helps us act.'}
                multiline
                counterLimit={MAX_DETAILS_LENGTH}
            />
            <Banner
                icon="shield-checkmark-outline"
                message={`${EVIDENCE_NOTES[targetKind]} Nobody else is told who sent the report.`}
            />
        </FormScreen>
    );
};
