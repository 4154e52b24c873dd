import { usePlatform } from '../../../contexts/PlatformContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { connectPayout } from '../../../services/businessService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { describePayoutState } from '../payoutStates';

export const PayoutCard = ({ business }) => {
    const { paymentPages } = usePlatform();
    const { icon, color, label, message, canConnect } = describePayoutState(business);

    const openOnboarding = async () => {
        const { onboardingUrl } = await connectPayout(paymentPages.client);
        if (onboardingUrl) {
            await paymentPages.openPage(onboardingUrl);
        }
    };
    const onboarding = useApiMutation(openOnboarding);

    return (
        <Card>
            <Row gap={12}>
                <IconDisc icon={icon} color={color} />
                <Column fills>
                    <AppText isBold>Online payments</AppText>
                </Column>
                <Tag label={label} color={color} />
            </Row>
            <AppText variant="small" color="quiet">
                {message}
            </AppText>
            {canConnect ? (
                <Button
                    label="Connect payout method"
                    icon="link"
                    isBusy={onboarding.isPending}
                    onPress={() => onboarding.mutate()}
                />
            ) : null}
        </Card>
    );
};
