import { useNavigation } from '@react-navigation/native';
import { CHARGE_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSearchableList } from '../../../hooks/useSearchableList';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { paymentQueries } from '../../../services/paymentService';
import { Avatar } from '../../common/Avatar';
import { EmptyState } from '../../common/EmptyState';
import { FloatingButton } from '../../common/FloatingButton';
import { QueryList } from '../../common/QueryList';
import { SearchField } from '../../common/SearchField';
import { BusinessStatusBanner } from '../BusinessStatusBanner';
import { ChipScroller } from '../ChipScroller';
import { CurrencySwitch } from '../CurrencySwitch';
import { ExportRow } from '../ExportRow';
import { Toolbar } from '../Toolbar';
import { ChargeCard } from './ChargeCard';
import { ChargeSheet } from './ChargeSheet';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';
import { ChargeTotals } from './ChargeTotals';

const STATUS_OPTIONS = [
    { value: undefined, label: 'All' },
    ...CHARGE_STATUSES.map((status) => ({ value: status, label: CHARGE_STATUS_PROPS[status].label })),
];

export const PaymentsTab = ({ dashboard }) => {
    const { groupId, business } = dashboard;
    const navigation = useNavigation();
    const [status, setStatus] = useState(undefined);
    const { query, isSearching, searchProps } = useSearchableList((text) =>
        paymentQueries.groupCharges(groupId, { status, query: text }),
    );
    const totals = useApiQuery(paymentQueries.chargeTotals(groupId)).data?.items ?? [];
    const selection = useSelectedItem();
    const isFiltered = isSearching || status !== undefined;

    const summary = (
        <>
            <BusinessStatusBanner business={business} />
            <CurrencySwitch items={totals}>{(item) => <ChargeTotals totals={item} />}</CurrencySwitch>
        </>
    );

    const emptyState = isFiltered ? (
        <EmptyState icon="search-outline" title="No charges match" message="Try another name or status." />
    ) : (
        <EmptyState icon="card-outline" title="No charges yet" message="Tap + to ask a customer to pay." />
    );

    const renderCharge = (charge) => (
        <ChargeCard
            charge={charge}
            title={charge.customer.displayName}
            leading={<Avatar person={charge.customer} />}
            onPress={() => selection.select(charge)}
        />
    );

    return (
        <>
            <Toolbar>
                <ExportRow dashboard={dashboard} listName="charges">
                    <SearchField label="Search by customer" {...searchProps} />
                </ExportRow>
                <ChipScroller label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            </Toolbar>
            <QueryList
                key={status}
                query={query}
                header={isFiltered ? null : summary}
                renderItem={renderCharge}
                empty={emptyState}
                hasFloatingButton
            />
            <FloatingButton
                label="Charge customer"
                onPress={() => navigation.navigate('ChargeCustomer', { groupId })}
            />
            {selection.item ? (
                <ChargeSheet charge={selection.item} isOpen={selection.isOpen} onClose={selection.close} />
            ) : null}
        </>
    );
};
