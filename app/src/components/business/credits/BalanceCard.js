import { formatSignedMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';

export const BalanceCard = ({ balance: { customer, balanceMinor, currency, updatedAt }, onPress }) => (
    <Card onPress={onPress}>
        <Row gap={12}>
            <Avatar person={customer} />
            <Column gap={0} fills>
                <AppText isBold numberOfLines={1}>
                    {customer.displayName}
                </AppText>
                <AppText variant="caption" color="quiet">
                    {formatDay(updatedAt)}
                </AppText>
            </Column>
            <AppText isBold color={balanceMinor > 0 ? 'good' : 'quiet'}>
                {formatSignedMoney(balanceMinor, currency)}
            </AppText>
        </Row>
    </Card>
);
