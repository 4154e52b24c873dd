import { emailChangeSchema } from '@sevenish/core/accounts/schemas';
import { useMeMutation } from '../../hooks/accounts/useMeMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeEmail } from '../../services/accountService';
import { CodeField } from '../accounts/CodeField';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';

/** Takes the code that was mailed to the new address `email`, and completes the change. */
export const EmailConfirmationForm = ({ email, onChanged, onRestart }) => {
    const form = useSchemaForm(emailChangeSchema, { email, code: '' }, { mode: 'onSubmit' });
    const change = useMeMutation(changeEmail, {
        successMessage: 'Your e-mail address has changed.',
        onSuccess: onChanged,
        onError: ({ message }) => form.setError('code', { message }),
    });
    const submitCode = form.handleSubmit((values) => change.mutate(values));

    return (
        <>
            <FormField
                as={CodeField}
                control={form.control}
                name="code"
                hint={`We sent it to ${email}.`}
                onSubmitEditing={submitCode}
            />
            <Button label="Change address" isBusy={change.isPending} onPress={submitCode} />
            <Button label="No code? Check the address" variant="plain" onPress={onRestart} />
        </>
    );
};
