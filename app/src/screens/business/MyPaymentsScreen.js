import { formatMoney } from '@sevenish/core/business/money';
import { HeroCard } from '../../components/business/HeroCard';
import { ChargeCard } from '../../components/business/payments/ChargeCard';
import { ChargeSheet } from '../../components/business/payments/ChargeSheet';
import { PaymentRequestCard } from '../../components/business/payments/PaymentRequestCard';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { QueryList } from '../../components/common/QueryList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ShowMoreButton } from '../../components/common/ShowMoreButton';
import { Touchable } from '../../components/common/Touchable';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSelectedItem } from '../../hooks/useSelectedItem';
import { paymentQueries } from '../../services/paymentService';

export const MyPaymentsScreen = ({ navigation }) => {
    const historyQuery = useApiList(paymentQueries.ownCharges(false));
    const unpaidQuery = useApiList(paymentQueries.ownCharges(true));
    const unpaidCharges = unpaidQuery.data?.items ?? [];
    const balances = useApiQuery(paymentQueries.ownBalances).data?.items ?? [];
    const selection = useSelectedItem();
    const hasNothing = unpaidQuery.isSuccess && unpaidCharges.length === 0 && balances.length === 0;

    const renderHeading = (title) => (
        <AppText role="heading" aria-level={2} variant="subtitle">
            {title}
        </AppText>
    );

    const renderBalance = ({ id, businessName, balanceMinor, currency }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Ledger', { balanceId: id })}>
            <HeroCard
                icon="wallet"
                label="Your credit"
                value={formatMoney(balanceMinor, currency)}
                caption={businessName}
                trailing={<Icon name="chevron-forward" color="onGradient" />}
            />
        </Touchable>
    );

    const header = (
        <>
            {balances.map(renderBalance)}
            {unpaidCharges.length > 0 ? renderHeading('To pay') : null}
            <QueryView query={unpaidQuery}>
                {({ items }) => items.map((charge) => <PaymentRequestCard key={charge.id} charge={charge} />)}
            </QueryView>
            <ShowMoreButton query={unpaidQuery} label="Show more requests" />
            {historyQuery.data?.items.length > 0 ? renderHeading('History') : null}
        </>
    );

    const emptyState = (
        <EmptyState
            icon="wallet-outline"
            title="Nothing to pay"
            message="When a coach or teacher sends you a request, it appears here with your receipts and credit."
        />
    );

    return (
        <Screen title="Payments">
            <QueryList
                query={historyQuery}
                header={header}
                renderItem={(charge) => (
                    <ChargeCard
                        charge={charge}
                        title={charge.business.name}
                        leading={<IconDisc icon="receipt" size={44} />}
                        onPress={() => selection.select(charge)}
                    />
                )}
                empty={hasNothing ? emptyState : null}
            />
            {selection.item ? (
                <ChargeSheet charge={selection.item} isOpen={selection.isOpen} onClose={selection.close} />
            ) : null}
        </Screen>
    );
};
