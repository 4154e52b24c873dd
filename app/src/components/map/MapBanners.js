import { usePlatform } from '../../contexts/PlatformContext';
import { Banner } from '../common/Banner';

/** Explains a missing map, a failed search and a truncated result. Screen shows the offline banner. */
export const MapBanners = ({ query: { data, error, refetch } }) => {
    const { hasMapLibrary } = usePlatform();
    return (
        <>
            {hasMapLibrary ? null : (
                <Banner
                    isFlush
                    icon="map-outline"
                    message="This version of the app was built without Google Maps, so results are shown as a list."
                />
            )}
            {error && error.code !== 'offline' ? (
                <Banner
                    isFlush
                    icon="alert-circle-outline"
                    color="bad"
                    message={error.message}
                    action={{ label: 'Try again', onPress: () => refetch() }}
                />
            ) : null}
            {data.isTruncated ? (
                <Banner
                    isFlush
                    message={`Showing the nearest ${data.items.length}. Add a filter or search another area to see the rest.`}
                />
            ) : null}
        </>
    );
};
