import { formatMoney } from '@sevenish/core/business/money';
import { getRoleLabel } from '@sevenish/core/groups/labels';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { describePrivacy } from './privacyDetails';

export const CustomerCard = ({ customer, onPress }) => {
    const { person, role, joinedAt, shareLocation, balances } = customer;
    const { listing, location } = describePrivacy(customer);
    return (
        <Card onPress={onPress}>
            <Row gap={12}>
                <Avatar person={person} size={52} />
                <Column gap={4} fills>
                    <NameText numberOfLines={1}>{person.displayName}</NameText>
                    <AppText variant="caption" color="quiet">
                        Joined {formatCalendarDate(toWallClock(joinedAt).date, { withYear: true })}
                    </AppText>
                    <Row gap={4} wraps>
                        {role === 'customer' ? (
                            <Tag icon={listing.icon} label={listing.label} />
                        ) : (
                            <Tag icon="ribbon" label={getRoleLabel('business', role)} color="brandText" />
                        )}
                        {shareLocation ? <Tag icon={location.icon} label="Sharing location" color="brandText" /> : null}
                        {balances
                            .filter((balance) => balance.balanceMinor > 0)
                            .map(({ id, balanceMinor, currency }) => (
                                <Tag
                                    key={id}
                                    icon="wallet-outline"
                                    label={formatMoney(balanceMinor, currency)}
                                    color="good"
                                />
                            ))}
                    </Row>
                </Column>
                <Icon name="ellipsis-horizontal" color="quiet" />
            </Row>
        </Card>
    );
};
