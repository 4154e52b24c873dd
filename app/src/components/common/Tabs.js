import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Two to four underlined tabs. `tabs` are `{ value, label, count }`. */
export const Tabs = ({ tabs, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.list}>
            {tabs.map((tab) => (
                <Touchable
                    key={tab.value}
                    role="tab"
                    aria-selected={tab.value === value}
                    onPress={() => onChange(tab.value)}
                    style={[styles.tab, tab.value === value && styles.selected]}
                >
                    <AppText
                        variant="small"
                        color={tab.value === value ? 'brandText' : 'quiet'}
                        isBold
                        isCentered
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    >
                        {tab.count ? `${tab.label} (${tab.count})` : tab.label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        minHeight: 48,
        paddingHorizontal: 8,
        borderBottomWidth: 2,
        borderColor: colors.card,
    },
    selected: { borderColor: colors.brand },
}));
