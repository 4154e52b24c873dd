import { codeSchema, codeVerificationSchema } from '@sevenish/core/accounts/schemas';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { CodeField } from '../../components/accounts/CodeField';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { FormField } from '../../components/common/FormField';
import { IconDisc } from '../../components/common/IconDisc';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestSignInCode, verifySignInCode } from '../../services/accountService';

export const SignInCodeScreen = ({ navigation, route }) => {
    const email = route.params?.email;
    const { deviceName } = usePlatform();
    const { startSession } = useSession();
    const form = useSchemaForm(codeVerificationSchema, { email, deviceName, code: '' }, { mode: 'onSubmit' });
    const verification = useApiMutation(verifySignInCode, {
        onSuccess: startSession,
        onError: ({ message }) => form.setError('code', { message }),
    });
    const codeRequest = useApiMutation(requestSignInCode, { successMessage: 'A new code is on its way.' });
    const submitCode = form.handleSubmit((values) => verification.mutate(values));

    // A link can open this screen without the `email` param.
    useEffect(() => {
        if (!email) {
            navigation.popTo('Welcome');
        }
    }, [email, navigation]);

    const handleCodeChange = (code) => {
        form.setValue('code', code);
        form.clearErrors('code');
        if (codeSchema.safeParse(code).success && !verification.isPending) {
            submitCode();
        }
    };

    return (
        <Screen title="Check your e-mail" background="card">
            <ScrollContent>
                <Column gap={16} style={styles.intro}>
                    <IconDisc icon="mail-open-outline" size={100} />
                    <AppText color="quiet" isCentered style={styles.introText}>
                        We sent a code to <AppText isBold>{email}</AppText>. It works for 10 minutes.
                    </AppText>
                </Column>
                <FormField as={CodeField} control={form.control} name="code" onChange={handleCodeChange} />
                <Button label="Sign in" isBusy={verification.isPending} onPress={submitCode} />
                <Button
                    label="Send a new code"
                    variant="plain"
                    isBusy={codeRequest.isPending}
                    onPress={() => codeRequest.mutate(email)}
                />
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    intro: { alignItems: 'center', paddingVertical: 16 },
    introText: { alignSelf: 'stretch' },
});
