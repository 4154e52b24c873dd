import { QueryView } from '../components/common/QueryView';
import { LiveSocketProvider } from '../contexts/LiveSocketContext';
import { MeContext } from '../contexts/MeContext';
import { SlotsContext } from '../contexts/SlotsContext';
import { useApiQuery } from '../hooks/useApiQuery';
import { accountQueries } from '../services/accountService';
import { AppStack } from './AppStack';
import {
    MEMBER_COMPANIONS,
    MEMBER_PROVIDERS,
    MEMBER_ROUTES,
    MEMBER_SLOTS,
    PENDING_DELETION_ROUTES,
    SETUP_ROUTES,
    SUSPENSION_ROUTES,
} from './routes';

const wrapInProviders = (providers, element) =>
    providers.reduceRight((children, Provider) => <Provider>{children}</Provider>, element);

function renderStackFor(me) {
    if (me.deletionRequestedAt) {
        return <AppStack key="pendingDeletion" routes={PENDING_DELETION_ROUTES} />;
    }
    if (me.suspendedAt) {
        return <AppStack key="suspension" routes={SUSPENSION_ROUTES} />;
    }
    if (!me.hasProfile) {
        return <AppStack key="setup" routes={SETUP_ROUTES} />;
    }
    return wrapInProviders(
        [LiveSocketProvider, ...MEMBER_PROVIDERS],
        <SlotsContext value={MEMBER_SLOTS}>
            <AppStack routes={MEMBER_ROUTES} companions={MEMBER_COMPANIONS} hasHome />
        </SlotsContext>,
    );
}

export const SignedInNavigator = () => {
    const meQuery = useApiQuery(accountQueries.me);
    return <QueryView query={meQuery}>{(me) => <MeContext value={me}>{renderStackFor(me)}</MeContext>}</QueryView>;
};
