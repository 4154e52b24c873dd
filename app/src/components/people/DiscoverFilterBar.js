import { formatCount } from '@sevenish/core/common/text';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { countCriteria } from '../../hooks/people/useDiscoverFilters';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';

/** The button that opens the filter sheet, followed by a shortcut for each of the member's hobbies. */
export const DiscoverFilterBar = ({ filters, onChange, onOpenSheet }) => {
    const styles = useStyles();
    const me = useMe();
    const hiddenCriteriaCount = countCriteria({ ...filters, hobby: null });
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
                {me.hobbies.map(({ name }) => (
                    <Chip
                        key={name}
                        label={name}
                        hobbyName={name}
                        isSelected={filters.hobby === name}
                        onPress={() => onChange({ ...filters, hobby: filters.hobby === name ? null : name })}
                    />
                ))}
            </ScrollView>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
