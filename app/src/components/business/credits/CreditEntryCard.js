import { CREDIT_KIND_LABELS } from '@sevenish/core/business/creditSchemas';
import { formatMoney, formatSignedMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';
import { AmountLine } from '../AmountLine';

const DISC_PROPS_BY_KIND = {
    charge: { icon: 'card', color: 'good' },
    cash: { icon: 'cash', color: 'caution' },
    spend: { icon: 'ticket', color: 'brand' },
    refund: { icon: 'arrow-undo', color: 'quiet' },
};

export const CreditEntryCard = ({ entry: { kind, reason, deltaMinor, balanceAfterMinor, currency, createdAt } }) => (
    <Card>
        <Row gap={12}>
            <IconDisc {...DISC_PROPS_BY_KIND[kind]} />
            <Column gap={2} fills>
                <AmountLine
                    title={reason}
                    maxLineCount={6}
                    amount={formatSignedMoney(deltaMinor, currency)}
                    amountColor={deltaMinor > 0 ? 'good' : 'text'}
                />
                <Row gap={2} wraps style={styles.details}>
                    <AppText variant="caption" color="quiet">
                        {CREDIT_KIND_LABELS[kind]} · {formatDay(createdAt)}
                    </AppText>
                    <AppText variant="caption" color="quiet">
                        {formatMoney(balanceAfterMinor, currency)} left
                    </AppText>
                </Row>
            </Column>
        </Row>
    </Card>
);

const styles = StyleSheet.create({
    details: { justifyContent: 'space-between' },
});
