import { codeRequestSchema } from '@sevenish/core/accounts/schemas';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeHero } from '../../components/accounts/WelcomeHero';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { FormField } from '../../components/common/FormField';
import { Row } from '../../components/common/Row';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import { InviteCodeSheet } from '../../components/invites/InviteCodeSheet';
import { PendingInviteBanner } from '../../components/invites/PendingInviteBanner';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestSignInCode } from '../../services/accountService';

export const WelcomeScreen = ({ navigation }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { SignInFooter } = usePlatform();
    const { pendingInviteCode, setPendingInviteCode } = usePendingLink();
    const codeSheet = useDisclosure();
    const form = useSchemaForm(codeRequestSchema, { email: '' });
    const codeRequest = useApiMutation(requestSignInCode, {
        onSuccess: (result, email) => navigation.navigate('SignInCode', { email }),
        onError: ({ message }) => form.setError('email', { message }),
    });
    const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));

    return (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
            <ScrollContent isFlush>
                <WelcomeHero showsHobbies={!pendingInviteCode} />
                <Column gap={16} style={styles.form}>
                    {pendingInviteCode ? (
                        <PendingInviteBanner code={pendingInviteCode} onDismiss={() => setPendingInviteCode(null)} />
                    ) : null}
                    <FormField
                        as={TextField}
                        control={form.control}
                        name="email"
                        label="E-mail"
                        icon="mail-outline"
                        placeholder="name@example.com"
                        hint="New or returning, we'll send you a six-digit code."
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="send"
                        onSubmitEditing={submitEmail}
                    />
                    <Button label="Send me a code" isBusy={codeRequest.isPending} onPress={submitEmail} />
                    {pendingInviteCode ? null : (
                        <Row gap={0} wraps style={styles.invitePrompt}>
                            <AppText variant="small" color="quiet">
                                Here with an invite?
                            </AppText>
                            <Button
                                label="Have a code?"
                                icon="ticket-outline"
                                variant="plain"
                                isCompact
                                onPress={codeSheet.open}
                            />
                        </Row>
                    )}
                    {SignInFooter ? <SignInFooter /> : null}
                </Column>
            </ScrollContent>
            <InviteCodeSheet isOpen={codeSheet.isOpen} onClose={codeSheet.close} onSubmit={setPendingInviteCode} />
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.card },
    invitePrompt: { justifyContent: 'center' },
    form: { padding: 24, paddingTop: 16 },
}));
