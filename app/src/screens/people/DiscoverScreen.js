import { useEffect, useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { QueryList } from '../../components/common/QueryList';
import { Slot } from '../../components/common/Slot';
import { PermissionBanner } from '../../components/notices/PermissionBanner';
import { TabScreen } from '../../components/notices/TabScreen';
import { BondRequestSheet } from '../../components/people/BondRequestSheet';
import { DiscoverEmptyState } from '../../components/people/DiscoverEmptyState';
import { DiscoverFilterBar } from '../../components/people/DiscoverFilterBar';
import { DiscoverFilterSheet } from '../../components/people/DiscoverFilterSheet';
import { IncomingRequestsCard } from '../../components/people/IncomingRequestsCard';
import { PersonCard } from '../../components/people/PersonCard';
import { useDiscoverFilters } from '../../hooks/people/useDiscoverFilters';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { peopleQueries } from '../../services/peopleService';

export const DiscoverScreen = ({ navigation }) => {
    const { filters, setFilters, isLoaded } = useDiscoverFilters();
    const membersQuery = useApiList(peopleQueries.discover(filters), { enabled: isLoaded });
    const { data: bondCounts } = useApiQuery(peopleQueries.bondCounts);
    const incomingCount = bondCounts?.incoming ?? 0;
    const filterSheet = useDisclosure();
    const requestSheet = useDisclosure();
    const [addressee, setAddressee] = useState(null);

    // A tab stays mounted, and other members' profile changes send no live update.
    const { refetch } = membersQuery;
    useEffect(() => navigation.addListener('tabPress', () => refetch()), [navigation, refetch]);

    const startRequest = (member) => {
        setAddressee(member);
        requestSheet.open();
    };
    const requestsAction = {
        icon: 'people-outline',
        label: 'Bond requests',
        count: incomingCount,
        onPress: () => navigation.navigate('BondRequests'),
    };

    return (
        <TabScreen title="Discover" leadingActions={[requestsAction]}>
            <DiscoverFilterBar filters={filters} onChange={setFilters} onOpenSheet={filterSheet.open} />
            {bondCounts?.outgoing > 0 ? (
                <PermissionBanner prompt="Get an alert when your request is accepted." />
            ) : null}
            <QueryList
                // A new search starts at the top of the list.
                key={JSON.stringify(filters)}
                query={membersQuery}
                header={
                    <>
                        <Slot name="discover.top" />
                        {incomingCount > 0 ? <IncomingRequestsCard count={incomingCount} /> : null}
                        {membersQuery.data?.items.length > 0 ? (
                            <AppText role="heading" aria-level={2} variant="subtitle">
                                People near you
                            </AppText>
                        ) : null}
                    </>
                }
                renderItem={(member) => <PersonCard member={member} onRequestBond={startRequest} />}
                empty={<DiscoverEmptyState filters={filters} onChange={setFilters} />}
            />
            <DiscoverFilterSheet
                filters={filters}
                onApply={setFilters}
                isOpen={filterSheet.isOpen}
                onClose={filterSheet.close}
            />
            {addressee ? (
                <BondRequestSheet
                    key={addressee.id}
                    member={addressee}
                    isOpen={requestSheet.isOpen}
                    onClose={requestSheet.close}
                />
            ) : null}
        </TabScreen>
    );
};
