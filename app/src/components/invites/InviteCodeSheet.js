import { inviteCodeInputSchema } from '@sevenish/core/invites/schemas';
import { Keyboard } from 'react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { checkInviteCode } from '../../services/inviteService';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** Calls `onSubmit(code)` once the server has recognised the typed code or pasted link. */
export const InviteCodeSheet = ({ isOpen, onClose, onSubmit }) => {
    const form = useSchemaForm(inviteCodeInputSchema, { code: '' }, { mode: 'onSubmit' });
    const codeCheck = useApiMutation(checkInviteCode, {
        onSuccess: ({ code }) => {
            Keyboard.dismiss();
            form.reset();
            onClose();
            onSubmit(code);
        },
        onError: ({ message }) => form.setError('code', { message }),
    });
    const submitCode = form.handleSubmit(({ code }) => codeCheck.mutate(code));
    return (
        <Sheet
            title="Have a code?"
            isOpen={isOpen}
            onClose={onClose}
            footer={<Button label="Use code" isBusy={codeCheck.isPending} onPress={submitCode} />}
        >
            <FormField
                as={TextField}
                control={form.control}
                name="code"
                label="Invite code"
                icon="ticket-outline"
                placeholder="XXXXX-XXXXX"
                hint="Type the code from your invite, or paste its link."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submitCode}
            />
        </Sheet>
    );
};
