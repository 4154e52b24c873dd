import { formatSignedMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { AmountLine } from '../AmountLine';

export const BalanceCard = ({ balance: { customer, balanceMinor, currency, updatedAt }, onPress }) => (
    <Card onPress={onPress}>
        <Row gap={12}>
            <Avatar person={customer} />
            <Column gap={0} fills>
                <AmountLine
                    title={customer.displayName}
                    amount={formatSignedMoney(balanceMinor, currency)}
                    amountColor={balanceMinor > 0 ? 'good' : 'quiet'}
                />
                <AppText variant="caption" color="quiet">
                    Last change: {formatDay(updatedAt)}
                </AppText>
            </Column>
        </Row>
    </Card>
);
