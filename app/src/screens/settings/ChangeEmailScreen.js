import { codeRequestSchema } from '@sevenish/core/accounts/schemas';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { FormField } from '../../components/common/FormField';
import { IconDisc } from '../../components/common/IconDisc';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import { EmailConfirmationForm } from '../../components/settings/EmailConfirmationForm';
import { useMe } from '../../contexts/MeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestEmailChangeCode } from '../../services/accountService';

export const ChangeEmailScreen = ({ navigation }) => {
    const me = useMe();
    const form = useSchemaForm(codeRequestSchema, { email: '' });
    const codeRequest = useApiMutation(requestEmailChangeCode, {
        onError: ({ message }) => form.setError('email', { message }),
    });
    const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));

    return (
        <Screen title="E-mail address" background="card">
            <ScrollContent>
                <Column gap={12} style={styles.intro}>
                    <IconDisc icon="mail-outline" size={80} />
                    <AppText color="quiet" isCentered style={styles.introText}>
                        You sign in with{'\n'}
                        <AppText isBold>{me.email}</AppText>
                    </AppText>
                </Column>
                {codeRequest.isSuccess ? (
                    <EmailConfirmationForm
                        email={codeRequest.variables}
                        onChanged={() => navigation.goBack()}
                        onRestart={codeRequest.reset}
                    />
                ) : (
                    <>
                        <FormField
                            as={TextField}
                            control={form.control}
                            name="email"
                            label="New e-mail address"
                            icon="mail-outline"
                            hint="We'll send it a code, and tell your old address about the change."
                            inputMode="email"
                            autoComplete="email"
                            autoCapitalize="none"
                            autoCorrect={false}
                            onSubmitEditing={submitEmail}
                        />
                        <Button label="Send a code" isBusy={codeRequest.isPending} onPress={submitEmail} />
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    intro: { alignItems: 'center', paddingVertical: 8 },
    introText: { alignSelf: 'stretch' },
});
