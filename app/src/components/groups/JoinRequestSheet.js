import { joinInputSchema, MAX_REQUEST_NOTE_LENGTH } from '@sevenish/core/groups/schemas';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { joinGroup } from '../../services/groupService';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

export const JoinRequestSheet = ({ group, isOpen, onClose }) => {
    const form = useSchemaForm(joinInputSchema, { note: '' });
    const request = useGroupMutation((values) => joinGroup(group.id, values), {
        onSuccess: onClose,
        onError: ({ message }) => form.setError('note', { message }),
    });
    return (
        <Sheet
            title={`Ask to join ${group.name}`}
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button
                    label="Send request"
                    icon="paper-plane"
                    isBusy={request.isPending}
                    onPress={form.handleSubmit((values) => request.mutate(values))}
                />
            }
        >
            <FormField
                as={TextField}
                control={form.control}
                name="note"
                label="Note (optional)"
                placeholder="Say hello, and a little about yourself"
                hint="Only the organisers see this."
                multiline
                counterLimit={MAX_REQUEST_NOTE_LENGTH}
            />
        </Sheet>
    );
};
