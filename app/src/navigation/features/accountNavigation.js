import { SignInCodeScreen } from '../../screens/accounts/SignInCodeScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';
import { deferComponent } from '../deferComponent';

export const accountNavigation = {
    signedOutRoutes: [
        { name: 'Welcome', path: 'welcome', component: WelcomeScreen },
        { name: 'SignInCode', path: 'sign-in', component: SignInCodeScreen },
    ],
    setupRoutes: [{ name: 'ProfileSetup', path: 'setup', component: deferComponent('ProfileSetupScreen') }],
};
