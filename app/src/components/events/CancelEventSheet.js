import { cancellationSchema, MAX_REASON_LENGTH } from '@sevenish/core/events/inputSchemas';
import { useEventMutation } from '../../hooks/events/useEventMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { cancelEvent } from '../../services/eventService';
import { Button } from '../common/Button';
import { ChipsField } from '../common/ChipsField';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { SCOPE_OPTIONS } from './eventDisplay';
import { EventHeadline } from './EventHeadline';

export const CancelEventSheet = ({ event, isOpen, onClose }) => {
    const form = useSchemaForm(cancellationSchema, { scope: 'single', reason: '' });
    const cancellation = useEventMutation((input) => cancelEvent(event.id, input), {
        successMessage: 'Cancelled. Everyone has been told.',
        onSuccess: onClose,
    });
    const submitCancellation = form.handleSubmit((input) => cancellation.mutate(input));
    const footer = (
        <Button
            label="Cancel and tell everyone"
            color="bad"
            isBusy={cancellation.isPending}
            onPress={submitCancellation}
        />
    );
    return (
        <Sheet title="Cancel this event?" isOpen={isOpen} onClose={onClose} footer={footer}>
            <EventHeadline event={event} />
            {event.series ? (
                <FormField as={ChipsField} control={form.control} name="scope" label="Cancel" options={SCOPE_OPTIONS} />
            ) : null}
            <FormField
                as={TextField}
                control={form.control}
                name="reason"
                label="Reason (optional)"
                placeholder="Rained off"
                hint="Everyone going, maybe or waiting is told. This can't be undone."
                counterLimit={MAX_REASON_LENGTH}
            />
        </Sheet>
    );
};
