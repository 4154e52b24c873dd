import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import { BondCard } from '../../components/people/BondCard';
import { BondRequestCard } from '../../components/people/BondRequestCard';
import { useBondActions } from '../../hooks/people/useBondActions';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { peopleQueries } from '../../services/peopleService';

// Each `value` is also a key of the bond counts.
const TABS = [
    {
        value: 'incoming',
        label: 'Incoming',
        request: peopleQueries.requests('incoming'),
        empty: { icon: 'mail-open-outline', title: 'No requests to answer', message: 'Why wait? Make the first move.' },
    },
    {
        value: 'outgoing',
        label: 'Outgoing',
        request: peopleQueries.requests('outgoing'),
        empty: {
            icon: 'paper-plane-outline',
            title: 'No requests waiting',
            message: 'Requests you send stay here until they are answered.',
        },
    },
    {
        value: 'accepted',
        label: 'My bonds',
        request: peopleQueries.bonds(),
        empty: {
            icon: 'people-outline',
            title: 'No bonds yet',
            message: 'A bond opens a private chat where you can plan to meet.',
        },
    },
];

export const BondRequestsScreen = ({ navigation, route }) => {
    const tab = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];
    const bondsQuery = useApiList(tab.request);
    const { data: counts } = useApiQuery(peopleQueries.bondCounts);
    const actions = useBondActions();
    const discoverAction = {
        label: 'Find people',
        icon: 'compass-outline',
        onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
    };

    return (
        <Screen title="Bond requests">
            <Tabs
                tabs={TABS.map(({ value, label }) => ({ value, label, count: counts?.[value] }))}
                value={tab.value}
                onChange={(value) => navigation.setParams({ tab: value })}
            />
            <QueryList
                key={tab.value}
                query={bondsQuery}
                renderItem={(bond) =>
                    bond.status === 'accepted' ? (
                        <BondCard bond={bond} />
                    ) : (
                        <BondRequestCard bond={bond} actions={actions} />
                    )
                }
                empty={<EmptyState {...tab.empty} action={discoverAction} />}
            />
        </Screen>
    );
};
