import { HOUR_MS } from '@sevenish/core/common/durations';
import { useQuery } from '@tanstack/react-query';
import { Spinner } from '../../../components/common/Spinner';
import { SCHEMATIC_PROVIDER } from '../../../components/map/SchematicCanvas';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { placeQueries } from '../../../services/placeService';
import { chunkQueries } from '../chunkQueries';

export const MapProvider = ({ children }) => {
    const { data: Canvas, isFetched } = useQuery(chunkQueries.leafletCanvas);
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
