import { HOUR_MS } from '@sevenish/core/common/durations';
import { useQuery } from '@tanstack/react-query';
import { Spinner } from '../../../components/common/Spinner';
import { SCHEMATIC_PROVIDER } from '../../../components/map/SchematicCanvas';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { placeQueries } from '../../../services/placeService';

// Leaflet is a separate chunk. Unlike React.lazy, a query retries a failed download after a reconnect.
const LEAFLET_CANVAS_QUERY = {
    queryKey: ['leaflet-canvas'],
    queryFn: async () => (await import('./LeafletCanvas')).LeafletCanvas,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isPersisted: false },
};

export const MapProvider = ({ children }) => {
    const { data: Canvas, isFetched } = useQuery(LEAFLET_CANVAS_QUERY);
    const { data: settings } = useApiQuery(placeQueries.tileSettings, { staleTime: HOUR_MS });
    const isOffline = useIsOffline();

    if (!Canvas) {
        return isFetched ? children(SCHEMATIC_PROVIDER) : <Spinner />;
    }
    if (isOffline || !settings?.mapTileUrl) {
        return children({ ...SCHEMATIC_PROVIDER, Canvas });
    }
    return children({ Canvas, hasBasemap: true, tileUrl: settings.mapTileUrl, attribution: settings.mapAttribution });
};
