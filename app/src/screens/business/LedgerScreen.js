import { formatMoney } from '@sevenish/core/business/money';
import { CreditEntryCard } from '../../components/business/credits/CreditEntryCard';
import { HeroCard } from '../../components/business/HeroCard';
import { Button } from '../../components/common/Button';
import { QueryList } from '../../components/common/QueryList';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { useMe } from '../../contexts/MeContext';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { paymentQueries } from '../../services/paymentService';

/** One balance and its entries. The owner arrives with a `groupId`, whose log records their changes. */
export const LedgerScreen = ({ navigation, route }) => {
    const { balanceId, groupId } = route.params;
    const me = useMe();
    const balanceQuery = useApiQuery(paymentQueries.balance(balanceId));
    const entriesQuery = useApiList(paymentQueries.ledger(balanceId));

    const renderHeader = ({ customer, businessName, balanceMinor, currency }) => {
        const isOwnBalance = customer.id === me.id;
        const openForm = (kind) =>
            navigation.navigate('ChangeCredit', {
                groupId,
                kind,
                currency,
                customerId: customer.id,
                customerName: customer.displayName,
            });
        return (
            <>
                <HeroCard
                    icon="wallet"
                    label={isOwnBalance ? businessName : customer.displayName}
                    value={formatMoney(balanceMinor, currency)}
                    caption="Credit left"
                />
                {groupId && customer.id && !isOwnBalance ? (
                    <Row>
                        <Button
                            label="Spend credit"
                            icon="ticket-outline"
                            isCompact
                            fills
                            disabled={balanceMinor === 0}
                            onPress={() => openForm('spend')}
                        />
                        <Button
                            label="Add credit"
                            icon="cash-outline"
                            variant="tinted"
                            isCompact
                            fills
                            onPress={() => openForm('cash')}
                        />
                    </Row>
                ) : null}
            </>
        );
    };

    return (
        <Screen title="Credit">
            <QueryView query={balanceQuery}>
                {(balance) => (
                    <QueryList
                        // No row takes focus, so a keyboard scrolls the list itself.
                        tabIndex={0}
                        query={entriesQuery}
                        header={renderHeader(balance)}
                        renderItem={(entry) => <CreditEntryCard entry={entry} />}
                    />
                )}
            </QueryView>
        </Screen>
    );
};
