import { ProfileSetupScreen } from '../../screens/accounts/ProfileSetupScreen';
import { SignInCodeScreen } from '../../screens/accounts/SignInCodeScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';

export const accountNavigation = {
    signedOutRoutes: [
        { name: 'Welcome', path: 'welcome', component: WelcomeScreen },
        { name: 'SignInCode', path: 'sign-in', component: SignInCodeScreen },
    ],
    setupRoutes: [{ name: 'ProfileSetup', path: 'setup', component: ProfileSetupScreen }],
};
