import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { profileSetupSchema } from '@sevenish/core/accounts/schemas';
import { FormProvider } from 'react-hook-form';
import { SETUP_STEPS } from '../../components/accounts/setup/setupSteps';
import { useSetupDraft } from '../../hooks/accounts/useSetupDraft';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { SetupStepScreen } from './SetupStepScreen';

const Stack = createNativeStackNavigator();

const EMPTY_PROFILE = {
    displayName: '',
    birthDate: '',
    hobbies: [],
    freeTimes: [],
    homePoint: null,
    cityLabel: '',
    discoverable: false,
    acceptedTerms: false,
};

/** One form across a stack of steps, so that the system's back gesture returns to the previous step. */
export const ProfileSetupScreen = () => {
    const form = useSchemaForm(profileSetupSchema, EMPTY_PROFILE);
    useSetupDraft(form);
    return (
        <FormProvider {...form}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {SETUP_STEPS.map(({ name }) => (
                    <Stack.Screen key={name} name={name} component={SetupStepScreen} />
                ))}
            </Stack.Navigator>
        </FormProvider>
    );
};
