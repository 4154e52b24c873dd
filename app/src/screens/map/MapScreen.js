import { listActiveFilterLabels } from '@sevenish/core/map/filters';
import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { QueryView } from '../../components/common/QueryView';
import { MapBanners } from '../../components/map/MapBanners';
import { MapFilterSheet } from '../../components/map/MapFilterSheet';
import { MapItemCard } from '../../components/map/MapItemCard';
import { MapSummaryBar } from '../../components/map/MapSummaryBar';
import { ResultsMap } from '../../components/map/ResultsMap';
import { TabScreen } from '../../components/notices/TabScreen';
import { usePlatform } from '../../contexts/PlatformContext';
import { useMapSearch } from '../../hooks/map/useMapSearch';
import { useDisclosure } from '../../hooks/useDisclosure';

export const MapScreen = () => {
    const { hasMapLibrary } = usePlatform();
    const search = useMapSearch();
    const filterSheet = useDisclosure();
    const [draftFilters, setDraftFilters] = useState(search.filters);
    const [isListShown, setIsListShown] = useState(!hasMapLibrary);

    const editFilters = () => {
        setDraftFilters(search.filters);
        filterSheet.open();
    };

    const applyDraftFilters = () => {
        search.applyFilters(draftFilters);
        filterSheet.close();
    };

    const filterCount = listActiveFilterLabels(search.filters).length;
    const viewAction = isListShown
        ? { label: 'Map', icon: 'map-outline', onPress: () => setIsListShown(false) }
        : { label: 'List', icon: 'list', onPress: () => setIsListShown(true) };

    const renderList = () => (
        <QueryList
            query={search.query}
            renderItem={(item) => <MapItemCard item={item} />}
            empty={
                <EmptyState
                    icon="map-outline"
                    title="Nothing here yet"
                    message="Widen the radius or remove a filter."
                    action={{ label: 'Change filters', icon: 'options-outline', onPress: editFilters }}
                />
            }
        />
    );

    return (
        <TabScreen
            title="Map"
            leadingActions={[{ icon: 'options-outline', label: 'Filters', count: filterCount, onPress: editFilters }]}
        >
            <QueryView query={search.query}>
                {() => (
                    <>
                        <MapSummaryBar search={search} action={hasMapLibrary ? viewAction : null} />
                        <MapBanners query={search.query} />
                        {isListShown ? renderList() : <ResultsMap search={search} onEditFilters={editFilters} />}
                    </>
                )}
            </QueryView>
            <MapFilterSheet
                isOpen={filterSheet.isOpen}
                filters={draftFilters}
                onChange={setDraftFilters}
                onReset={() => setDraftFilters(search.defaultFilters)}
                onApply={applyDraftFilters}
                onClose={filterSheet.close}
            />
        </TabScreen>
    );
};
