import { useNavigation } from '@react-navigation/native';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSearchableList } from '../../../hooks/useSearchableList';
import { paymentQueries } from '../../../services/paymentService';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { Row } from '../../common/Row';
import { SearchField } from '../../common/SearchField';
import { CurrencySwitch } from '../CurrencySwitch';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { ExportRow } from '../ExportRow';
import { Toolbar } from '../Toolbar';
import { BalanceCard } from './BalanceCard';
import { CreditTotalsCard } from './CreditTotalsCard';

export const CreditsTab = ({ dashboard }) => {
    const { groupId, business } = dashboard;
    const navigation = useNavigation();
    const { query, isSearching, searchProps } = useSearchableList((text) =>
        paymentQueries.groupBalances(groupId, text),
    );
    const totals = useApiQuery(paymentQueries.creditTotals(groupId)).data?.items ?? [];
    const picker = useDisclosure();

    const openCashForm = (person) => {
        picker.close();
        const customerParams = { customerId: person.id, customerName: person.displayName };
        navigation.navigate('ChangeCredit', {
            groupId,
            kind: 'cash',
            currency: business.defaultCurrency,
            ...customerParams,
        });
    };

    const summary = (
        <>
            <CurrencySwitch items={totals}>{(item) => <CreditTotalsCard totals={item} />}</CurrencySwitch>
            <Row>
                <Button label="Add credit" icon="cash-outline" variant="tinted" isCompact fills onPress={picker.open} />
                <Button
                    label="Spend for event"
                    icon="calendar-outline"
                    variant="tinted"
                    isCompact
                    fills
                    onPress={() => navigation.navigate('EventSpend', { groupId })}
                />
            </Row>
        </>
    );

    const emptyState = isSearching ? (
        <EmptyState icon="search-outline" title="Nobody with that name has credit" message="Try a shorter search." />
    ) : (
        <EmptyState
            icon="wallet-outline"
            title="No credit yet"
            message="A paid charge becomes credit. You can also add credit when someone pays in cash."
        />
    );

    return (
        <>
            <Toolbar>
                <ExportRow dashboard={dashboard} listName="credits">
                    <SearchField label="Search by customer" {...searchProps} />
                </ExportRow>
            </Toolbar>
            <QueryList
                query={query}
                header={isSearching ? null : summary}
                renderItem={(balance) => (
                    <BalanceCard
                        balance={balance}
                        onPress={() => navigation.navigate('Ledger', { balanceId: balance.id, groupId })}
                    />
                )}
                empty={emptyState}
            />
            <CustomerPickerSheet
                title="Who paid you?"
                groupId={groupId}
                onSelect={openCashForm}
                isOpen={picker.isOpen}
                onClose={picker.close}
            />
        </>
    );
};
