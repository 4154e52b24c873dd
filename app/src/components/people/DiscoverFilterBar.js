import { formatCount } from '@sevenish/core/common/text';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { countCriteria } from '../../hooks/people/useDiscoverFilters';
import { listFilterShortcuts } from '../../utils/people/filterShortcuts';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';

/** The button that opens the filter sheet, followed by shortcuts for the member's own hobbies, level and times. */
export const DiscoverFilterBar = ({ filters, onChange, onOpenSheet }) => {
    const styles = useStyles();
    const shortcuts = listFilterShortcuts(useMe(), filters);
    const hiddenCriteriaCount = countCriteria(filters) - shortcuts.filter(({ isSelected }) => isSelected).length;
    const radiusLabel = `Within ${filters.radiusKm} km`;
    const label =
        hiddenCriteriaCount > 0 ? `${radiusLabel} · ${formatCount(hiddenCriteriaCount, 'filter')}` : radiusLabel;
    return (
        <View style={styles.bar}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                <Button
                    label={label}
                    aria-label={`Filters: ${label}`}
                    icon="options-outline"
                    isCompact
                    onPress={onOpenSheet}
                />
                {shortcuts.map(({ changes, ...chipProps }) => (
                    <Chip
                        key={chipProps.label}
                        style={styles.shortcut}
                        onPress={() => onChange({ ...filters, ...changes })}
                        {...chipProps}
                    />
                ))}
            </ScrollView>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    shortcut: { maxWidth: 200 },
    chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
