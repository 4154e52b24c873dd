import { formatMoney } from '@sevenish/core/business/money';
import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { AmountLine } from '../AmountLine';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';

/** A charge in a list. `title` and `leading` name and picture the other party. */
export const ChargeCard = ({ charge, title, leading, onPress }) => (
    <Card onPress={onPress}>
        <Row gap={12}>
            {leading}
            <Column gap={4} fills>
                <AmountLine title={title} amount={formatMoney(charge.amountMinor, charge.currency)} />
                <Row>
                    <Column gap={0} fills>
                        <NameText variant="small" color="quiet" isBold={false} numberOfLines={1}>
                            {charge.description}
                        </NameText>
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
