import { hasMovedFromSearch } from '@sevenish/core/map/searchArea';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { EmptyAreaCard } from './EmptyAreaCard';
import { MapItemCard } from './MapItemCard';
import { MapView } from './MapView';
import { PinPreviewCard } from './PinPreviewCard';

// Clears the scale bar, and the logo and legal link of the phones' maps.
const OVERLAY_BOTTOM = 36;
const PREVIEW_HEIGHT = 230;

const toPin = ({ id, kind, point, title, hobbyName }) => ({
    id,
    point,
    hobbyName,
    label: `${title}, ${hobbyName} ${kind}`,
    caption: title,
    shape: kind === 'event' ? 'square' : 'round',
});

/** Shows the results of `search` (from useMapSearch) as pins, with a preview of the tapped one. */
export const ResultsMap = ({ search, onEditFilters }) => {
    const { circle, query } = search;
    const { items } = query.data;
    const pins = useMemo(() => items.map(toPin), [items]);
    const [viewport, setViewport] = useState(null);
    const [selectedIds, setSelectedIds] = useState([]);
    const selectionSheet = useDisclosure();
    const selectedItems = items.filter((item) => selectedIds.includes(item.id));
    const previewItem = selectedIds.length === 1 ? selectedItems[0] : undefined;

    const clearSelection = () => setSelectedIds([]);

    const selectPins = (selectedPins) => {
        setSelectedIds(selectedPins.map((pin) => pin.id));
        if (selectedPins.length > 1) {
            selectionSheet.open();
        }
    };

    const renderOverlay = () => {
        if (previewItem) {
            return <PinPreviewCard item={previewItem} onClose={clearSelection} />;
        }
        if (viewport && hasMovedFromSearch(viewport, circle, query.data)) {
            const searchViewport = () => search.searchViewport(viewport);
            return (
                <Button label="Search this area" icon="search" onPress={searchViewport} style={styles.searchButton} />
            );
        }
        if (items.length === 0 && !query.isFallback) {
            return <EmptyAreaCard onEditFilters={onEditFilters} />;
        }
        return null;
    };

    return (
        <View style={styles.filling}>
            <MapView
                label="Groups and events map"
                center={circle.center}
                radiusKm={circle.radiusKm}
                viewRadiusKm={search.viewRadiusKm}
                pins={pins}
                zoomsOnScroll
                selectedPinId={previewItem?.id}
                bottomInset={OVERLAY_BOTTOM + PREVIEW_HEIGHT}
                onPress={clearSelection}
                onPinsPress={selectPins}
                onViewportChange={setViewport}
                onRecenter={search.searchAroundHome}
                style={styles.filling}
            />
            <View aria-live="polite" style={styles.overlay}>
                {renderOverlay()}
            </View>
            <Sheet title="At this spot" isOpen={selectionSheet.isOpen} onClose={selectionSheet.close}>
                {selectedItems.map((item) => (
                    <MapItemCard key={item.id} item={item} />
                ))}
            </Sheet>
        </View>
    );
};

const styles = StyleSheet.create({
    filling: { flex: 1 },
    overlay: { position: 'absolute', left: 12, right: 12, bottom: OVERLAY_BOTTOM, pointerEvents: 'box-none' },
    searchButton: { alignSelf: 'center' },
});
