import { DAY_PARTS, formatFreeTimes, WEEKDAYS } from '@sevenish/core/accounts/freeTimes';
import { capitalize } from '@sevenish/core/common/text';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { DAY_PART_ICONS } from '../accounts/dayParts';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

/** Shows `freeTimes` as a week at a glance and in words. It renders nothing for an empty list. */
export const FreeTimesSection = ({ title, freeTimes }) => {
    const styles = useStyles();
    if (freeTimes.length === 0) {
        return null;
    }

    const renderCell = (weekday, dayPart) => {
        const isFree = freeTimes.includes(`${weekday}-${dayPart}`);
        return (
            <View key={dayPart} style={[styles.cell, isFree && styles.freeCell]}>
                {isFree ? <Icon name={DAY_PART_ICONS[dayPart]} size={14} color="onBrand" /> : null}
            </View>
        );
    };

    return (
        <Section title={title}>
            <Row aria-hidden gap={4}>
                {WEEKDAYS.map((weekday) => (
                    <Column key={weekday} gap={4} fills>
                        <AppText variant="caption" color="quiet" isCentered numberOfLines={1}>
                            {capitalize(weekday)}
                        </AppText>
                        {DAY_PARTS.map((dayPart) => renderCell(weekday, dayPart))}
                    </Column>
                ))}
            </Row>
            <AppText variant="small" color="quiet">
                {formatFreeTimes(freeTimes)}
            </AppText>
        </Section>
    );
};

const useStyles = createThemedStyles((colors) => ({
    cell: {
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 8,
        backgroundColor: colors.field,
    },
    freeCell: { backgroundColor: colors.brandText },
}));
