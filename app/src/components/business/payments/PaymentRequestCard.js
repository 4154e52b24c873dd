import { formatMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { startCheckout } from '../../../services/paymentService';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { ChargeHeadline } from './ChargeHeadline';

const UNPAYABLE_MESSAGES = {
    pending: 'Online payment is not set up for this business. Ask them how to pay.',
    suspended: "This business is suspended, so it can't take payments.",
};

/** An unpaid charge as its customer sees it. */
export const PaymentRequestCard = ({ charge }) => {
    const { paymentPages } = usePlatform();
    const { business, status } = charge;
    const amount = formatMoney(charge.amountMinor, charge.currency);

    const checkout = useApiMutation(async (chargeId) => {
        const { checkoutUrl } = await startCheckout(chargeId, paymentPages.client);
        await paymentPages.openPage(checkoutUrl);
    });

    return (
        <Card>
            <Row gap={12}>
                <IconDisc icon="briefcase" />
                <Column gap={0} fills>
                    <NameText numberOfLines={2}>{business.name}</NameText>
                    <AppText variant="caption" color="quiet">
                        {formatDay(charge.createdAt)}
                    </AppText>
                </Column>
            </Row>
            <Column gap={4}>
                <ChargeHeadline charge={charge} />
                <AppText color="quiet">{charge.description}</AppText>
            </Column>
            {status === 'failed' ? (
                <Banner
                    icon="alert-circle-outline"
                    color="bad"
                    message="That payment didn't go through. You can try again."
                />
            ) : null}
            {business.status === 'active' ? (
                <Button
                    label={`Pay ${amount}`}
                    icon="lock-closed"
                    isBusy={checkout.isPending}
                    onPress={() => checkout.mutate(charge.id)}
                />
            ) : (
                <Banner color="caution" message={UNPAYABLE_MESSAGES[business.status]} />
            )}
        </Card>
    );
};
