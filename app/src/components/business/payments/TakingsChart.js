import { formatMoney, toMajorUnits } from '@sevenish/core/business/money';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

const SHOWN_MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

/** Returns a figure that fits above a bar, such as "840" or "1.2k". Hermes has no compact notation. */
function formatShortAmount(amountMinor, currency) {
    const amount = Math.round(toMajorUnits(amountMinor, currency));
    const exponent = Math.min(3, Math.floor((String(amount).length - 1) / 3));
    return `${Number((amount / 1000 ** exponent).toFixed(1))}${['', 'k', 'M', 'B'][exponent]}`;
}

/** Returns `["Jan", "2027"]` for "2027-01". */
const getMonthParts = (month) => formatCalendarDate(`${month}-01`, { withYear: true }).split(' ').slice(1);

const formatMonth = ({ month }) => getMonthParts(month).join(' ');

/** A bar for each of six months. The arrows switch between the two halves of the twelve `months`. */
export const TakingsChart = ({ months, currency }) => {
    const styles = useStyles();
    const [showsEarlier, setShowsEarlier] = useState(false);
    const shownMonths = showsEarlier ? months.slice(0, SHOWN_MONTH_COUNT) : months.slice(-SHOWN_MONTH_COUNT);
    const maxAmountMinor = Math.max(1, ...months.map((item) => item.amountMinor));

    const renderBar = (item) => {
        const isCurrent = item === months[months.length - 1];
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * item.amountMinor) / maxAmountMinor);
        const label = `${formatMonth(item)}: ${formatMoney(item.amountMinor, currency)}`;
        return (
            <Column key={item.month} accessible role="img" aria-label={label} gap={4} style={styles.column}>
                <AppText variant="caption" isBold numberOfLines={1} adjustsFontSizeToFit>
                    {formatShortAmount(item.amountMinor, currency)}
                </AppText>
                <View style={[styles.bar, !isCurrent && styles.pastBar, { height }]} />
                <AppText variant="caption" color={isCurrent ? 'brandText' : 'quiet'} isBold={isCurrent}>
                    {getMonthParts(item.month)[0]}
                </AppText>
            </Column>
        );
    };

    return (
        <Card>
            <Row gap={0}>
                <Column gap={0} fills>
                    <AppText role="heading" aria-level={2} isBold>
                        Takings by month
                    </AppText>
                    <AppText variant="caption" color="quiet">
                        {formatMonth(shownMonths[0])} to {formatMonth(shownMonths[SHOWN_MONTH_COUNT - 1])}, {currency}
                    </AppText>
                </Column>
                <IconButton
                    icon="chevron-back"
                    label="Earlier months"
                    disabled={showsEarlier}
                    onPress={() => setShowsEarlier(true)}
                />
                <IconButton
                    icon="chevron-forward"
                    label="Later months"
                    disabled={!showsEarlier}
                    onPress={() => setShowsEarlier(false)}
                />
            </Row>
            <Row gap={0} style={styles.plot}>
                {shownMonths.map(renderBar)}
            </Row>
        </Card>
    );
};

const useStyles = createThemedStyles((colors) => ({
    plot: { alignItems: 'flex-end', minHeight: MAX_BAR_HEIGHT + 40 },
    column: { flex: 1, alignItems: 'center' },
    bar: { width: '64%', borderRadius: 6, backgroundColor: colors.brand },
    pastBar: { opacity: 0.45 },
}));
