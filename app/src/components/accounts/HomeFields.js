import { getDistanceKm } from '@sevenish/core/places/distance';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useApiMutation } from '../../hooks/useApiMutation';
import { fetchNearestTown, locateHome } from '../../services/locationService';
import { skipErrorToast } from '../../utils/toasts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { PointField } from '../map/PointField';
import { TownSearch } from './TownSearch';

// Within this distance a pin keeps the chosen city's name, although a suburb may be the nearest town.
const CITY_RADIUS_KM = 15;

/** Sets `homePoint` and `cityLabel` in the surrounding form, from the device or from a city and a tap on the map. */
export const HomeFields = () => {
    const { field: pointField } = useController({ name: 'homePoint' });
    const { field: cityField, fieldState } = useController({ name: 'cityLabel' });
    const [area, setArea] = useState({ homePoint: pointField.value, cityLabel: cityField.value });
    // The failure is shown beside the button, because it tells the member what to do next.
    const positionLookup = useApiMutation(locateHome, { onError: skipErrorToast });
    const townLookup = useApiMutation(fetchNearestTown);

    const setHome = ({ homePoint, cityLabel }) => {
        // Resetting drops the result of a pending lookup, which would overwrite this newer choice.
        positionLookup.reset();
        townLookup.reset();
        pointField.onChange(homePoint);
        cityField.onChange(cityLabel);
    };

    const selectArea = (home) => {
        setArea(home);
        setHome(home);
    };

    const movePin = (homePoint) => {
        setHome({ ...area, homePoint });
        if (getDistanceKm(area.homePoint, homePoint) > CITY_RADIUS_KM) {
            townLookup.mutate(homePoint, { onSuccess: (town) => cityField.onChange(town.name) });
        }
    };

    return (
        <Column gap={12}>
            <Button
                label="Use my location"
                icon="navigate"
                variant="tinted"
                isBusy={positionLookup.isPending}
                onPress={() => positionLookup.mutate(undefined, { onSuccess: selectArea })}
            />
            {positionLookup.error ? <Banner color="caution" message={positionLookup.error.message} /> : null}
            <TownSearch
                error={fieldState.error ? 'Use your location or choose a city.' : undefined}
                onSelect={(town) => selectArea({ homePoint: town.point, cityLabel: town.name })}
            />
            {pointField.value ? (
                <PointField
                    label={cityField.value}
                    center={area.homePoint}
                    value={pointField.value}
                    onChange={movePin}
                    height={180}
                    hint="Tap the map to move the pin to your part of town."
                />
            ) : null}
            <Banner
                icon="shield-checkmark-outline"
                color="good"
                message="Your exact home is never stored, only an area about 350 m wide. Others see a rounded distance."
            />
        </Column>
    );
};
