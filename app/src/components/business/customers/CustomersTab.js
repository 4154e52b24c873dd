import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { useSearchableList } from '../../../hooks/useSearchableList';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { businessQueries } from '../../../services/businessService';
import { Banner } from '../../common/Banner';
import { EmptyState } from '../../common/EmptyState';
import { FigureTile } from '../../common/FigureTile';
import { FloatingButton } from '../../common/FloatingButton';
import { QueryList } from '../../common/QueryList';
import { SearchField } from '../../common/SearchField';
import { TileGrid } from '../../common/TileGrid';
import { Toolbar } from '../Toolbar';
import { CustomerCard } from './CustomerCard';
import { CustomerSheet } from './CustomerSheet';

export const CustomersTab = ({ dashboard }) => {
    const { groupId, customerCount, team, requestCount } = dashboard;
    const navigation = useNavigation();
    const { query, isSearching, searchProps } = useSearchableList((text) => businessQueries.customers(groupId, text));
    const selection = useSelectedItem();

    const openInvites = () => navigation.navigate('GroupInvite', { groupId });
    const openRequests = () => navigation.navigate('GroupMembers', { groupId, tab: 'requested' });

    const summary = (
        <>
            {requestCount > 0 ? (
                <Banner
                    icon="person-add-outline"
                    message={`${formatCount(requestCount, 'request')} to join`}
                    action={{ label: 'Review', onPress: openRequests }}
                />
            ) : null}
            {customerCount === 0 && requestCount === 0 ? (
                <Banner
                    icon="link"
                    message="Bring in your first customers with a link or by e-mail."
                    action={{ label: 'Invite', onPress: openInvites }}
                />
            ) : null}
            <TileGrid>
                <FigureTile icon="people" label="Customers" value={customerCount.toLocaleString('en')} />
                <FigureTile icon="ribbon" label="Team" value={team.length} />
            </TileGrid>
        </>
    );

    return (
        <>
            <Toolbar>
                <SearchField label="Search by name" {...searchProps} />
            </Toolbar>
            <QueryList
                query={query}
                header={isSearching ? null : summary}
                renderItem={(customer) => (
                    <CustomerCard customer={customer} onPress={() => selection.select(customer)} />
                )}
                empty={
                    <EmptyState icon="search-outline" title="Nobody has that name" message="Try a shorter search." />
                }
                hasFloatingButton
            />
            <FloatingButton label="Invite customers" icon="person-add" onPress={openInvites} />
            {selection.item ? (
                <CustomerSheet
                    dashboard={dashboard}
                    customer={selection.item}
                    isOpen={selection.isOpen}
                    onClose={selection.close}
                />
            ) : null}
        </>
    );
};
