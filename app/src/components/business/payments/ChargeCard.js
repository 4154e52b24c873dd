import { formatMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';

/** A charge in a list. `title` and `leading` name and picture the other party. */
export const ChargeCard = ({ charge, title, leading, onPress }) => (
    <Card onPress={onPress}>
        <Row gap={12}>
            {leading}
            <Column gap={4} fills>
                <Row>
                    <AppText isBold numberOfLines={1} style={styles.filling}>
                        {title}
                    </AppText>
                    <AppText isBold>{formatMoney(charge.amountMinor, charge.currency)}</AppText>
                </Row>
                <Row>
                    <Column gap={0} fills>
                        <AppText variant="small" color="quiet" numberOfLines={1}>
                            {charge.description}
                        </AppText>
                        <AppText variant="caption" color="quiet">
                            {formatDay(charge.createdAt)}
                        </AppText>
                    </Column>
                    <Tag {...CHARGE_STATUS_PROPS[charge.status]} />
                </Row>
            </Column>
        </Row>
    </Card>
);

const styles = StyleSheet.create({
    filling: { flex: 1 },
});
