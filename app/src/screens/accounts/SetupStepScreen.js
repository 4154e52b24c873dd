import { isMinor } from '@sevenish/core/accounts/age';
import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { SetupProgress } from '../../components/accounts/setup/SetupProgress';
import { SETUP_STEPS } from '../../components/accounts/setup/setupSteps';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { Footer } from '../../components/common/Footer';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useConfirmSignOut } from '../../hooks/accounts/useConfirmSignOut';
import { useMeMutation } from '../../hooks/accounts/useMeMutation';
import { saveProfile } from '../../services/accountService';

// Leaves room for search results between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 240;

/** Only an under-18 is asked about `discoverable`. An adult gets the server's default. */
const saveNewProfile = ({ discoverable, ...profile }) =>
    saveProfile(isMinor(profile.birthDate, new Date()) ? { ...profile, discoverable } : profile);

export const SetupStepScreen = ({ navigation, route }) => {
    const form = useFormContext();
    const scrollRef = useRef(null);
    const confirmSignOut = useConfirmSignOut("Your profile isn't finished, and what you've entered won't be kept.");
    const profileSave = useMeMutation(saveNewProfile);
    const stepIndex = SETUP_STEPS.findIndex(({ name }) => name === route.name);
    const step = SETUP_STEPS[stepIndex];
    const nextStep = SETUP_STEPS[stepIndex + 1];

    const completeStep = async () => {
        // A touched field is validated on each change, so its error clears as soon as it is corrected.
        step.fieldNames.forEach((name) => form.setValue(name, form.getValues(name), { shouldTouch: true }));
        if (!(await form.trigger(step.fieldNames))) {
            // The terms are the last field, which a small phone does not show without scrolling.
            if (form.getFieldState('acceptedTerms').invalid) {
                requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
            }
            return;
        }
        if (nextStep) {
            navigation.navigate(nextStep.name);
        } else {
            await form.handleSubmit((profile) => profileSave.mutate(profile))();
        }
    };

    const signOutAction = { icon: 'close', label: 'Sign out', onPress: confirmSignOut };

    return (
        <Screen title={step.title} background="card" leadingActions={stepIndex === 0 ? [signOutAction] : undefined}>
            <ScrollContent ref={scrollRef} bottomOffset={KEYBOARD_CLEARANCE}>
                <SetupProgress stepIndex={stepIndex} stepCount={SETUP_STEPS.length} />
                <Column gap={4}>
                    <AppText role="heading" aria-level={2} variant="display">
                        {step.heading}
                    </AppText>
                    <AppText variant="small" color="quiet">
                        {step.description}
                    </AppText>
                </Column>
                {step.content}
            </ScrollContent>
            <Footer>
                <Button
                    label={nextStep ? 'Continue' : 'Finish'}
                    icon={nextStep ? undefined : 'checkmark'}
                    isBusy={profileSave.isPending}
                    onPress={completeStep}
                />
            </Footer>
        </Screen>
    );
};
