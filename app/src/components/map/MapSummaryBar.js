import { listActiveFilterLabels } from '@sevenish/core/map/filters';
import { formatItemCounts } from '@sevenish/core/map/labels';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Row } from '../common/Row';

function describeSearch({ query, filters, isAroundHome }) {
    if (query.isFallback && query.isError) {
        return 'From your last search';
    }
    const areaText = `Within ${filters.radiusKm} km of ${isAroundHome ? 'home' : 'this spot'}`;
    return [areaText, ...listActiveFilterLabels(filters)].join(' · ');
}

/** States what `search` (from useMapSearch) found. `action` is optional Button props. */
export const MapSummaryBar = ({ search, action }) => {
    const styles = useStyles();
    const { data, isFallback, isError } = search.query;
    return (
        <Row style={styles.bar}>
            <Column aria-live="polite" gap={0} fills>
                <AppText isBold>{isFallback && !isError ? 'Searching…' : formatItemCounts(data.items)}</AppText>
                <AppText variant="caption" color="quiet" numberOfLines={2}>
                    {describeSearch(search)}
                </AppText>
            </Column>
            {action ? <Button variant="tinted" isCompact {...action} /> : null}
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: {
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderBottomWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
}));
