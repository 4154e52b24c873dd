import { PendingLinkProvider } from '../contexts/PendingLinkContext';
import { useSession } from '../contexts/SessionContext';
import { AppStack } from './AppStack';
import { SIGNED_OUT_ROUTES } from './routes';
import { SignedInNavigator } from './SignedInNavigator';

export const RootNavigator = () => {
    const { token } = useSession();
    return (
        <PendingLinkProvider>
            {token ? <SignedInNavigator key={token} /> : <AppStack routes={SIGNED_OUT_ROUTES} />}
        </PendingLinkProvider>
    );
};
