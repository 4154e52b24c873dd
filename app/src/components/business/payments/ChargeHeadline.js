import { formatMoney } from '@sevenish/core/business/money';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';

export const ChargeHeadline = ({ charge }) => (
    <Row wraps style={styles.headline}>
        <AppText variant="display">{formatMoney(charge.amountMinor, charge.currency)}</AppText>
        <Tag {...CHARGE_STATUS_PROPS[charge.status]} />
    </Row>
);

const styles = StyleSheet.create({
    headline: { justifyContent: 'space-between' },
});
