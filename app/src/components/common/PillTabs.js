import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Leaves part of the previous pill visible, as a cue that the row scrolls.
const SCROLL_MARGIN = 72;

/** A scrolling row of many tabs. `tabs` are `{ value, label, icon, count }`; `icon` is a filled Ionicons name. */
export const PillTabs = ({ tabs, value, onChange }) => {
    const styles = useStyles();
    const scrollRef = useRef(null);
    const [offsetsByValue, setOffsetsByValue] = useState({});
    const selectedOffset = offsetsByValue[value] ?? 0;

    useEffect(() => {
        scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
    }, [selectedOffset]);

    const renderTab = (tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'onBrand' : 'quiet';
        return (
            <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                    setOffsetsByValue((offsets) => ({ ...offsets, [tab.value]: layout.x }))
                }
                style={[styles.pill, isSelected && styles.selected]}
            >
                {tab.icon ? (
                    <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={18} color={color} />
                ) : null}
                <AppText variant="small" color={color} isBold>
                    {tab.label}
                </AppText>
                {isSelected ? null : <CountBadge count={tab.count} />}
            </Touchable>
        );
    };

    return (
        <View style={styles.bar}>
            <ScrollView
                ref={scrollRef}
                role="tablist"
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.pills}
            >
                {tabs.map(renderTab)}
            </ScrollView>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    pills: { gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 14,
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    selected: { backgroundColor: colors.brandText },
}));
