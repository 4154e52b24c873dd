import { findCountry } from '@sevenish/core/business/countries';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { HeroCard } from '../../components/business/HeroCard';
import { BusinessForm } from '../../components/business/setup/BusinessForm';
import { BusinessOverview } from '../../components/business/setup/BusinessOverview';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useMe } from '../../contexts/MeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries } from '../../services/businessService';

export const BusinessSetupScreen = ({ navigation }) => {
    const me = useMe();
    const query = useApiQuery(businessQueries.own, { enabled: me.isBusiness });

    if (me.isMinor) {
        return (
            <Screen title="Business">
                <EmptyState
                    icon="briefcase-outline"
                    title="Not just yet"
                    message={businessRefusals.ownerUnderage().message}
                />
            </Screen>
        );
    }
    if (!me.isBusiness) {
        const details = { name: '', category: '', country: findCountry(me.country)?.code ?? '' };
        return (
            <BusinessForm title="Business setup" submitLabel="Create business" details={details}>
                <HeroCard
                    icon="briefcase"
                    label="For coaches and teachers"
                    value="Run it all here"
                    caption="Customers, payments, credit, tasks and documents."
                />
            </BusinessForm>
        );
    }
    const editAction = {
        icon: 'create-outline',
        label: 'Edit business',
        onPress: () => navigation.navigate('EditBusiness'),
    };
    return (
        <Screen title="Business" actions={query.data?.status === 'suspended' ? [] : [editAction]}>
            <QueryView query={query}>{(business) => <BusinessOverview business={business} />}</QueryView>
        </Screen>
    );
};
