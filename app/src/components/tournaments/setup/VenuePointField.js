import { useDisclosure } from '../../../hooks/useDisclosure';
import { Button } from '../../common/Button';
import { PointField } from '../../map/PointField';

/** The map opens on request, because a form with many venues would otherwise mount as many maps. */
export const VenuePointField = (props) => {
    const map = useDisclosure();
    if (map.isOpen) {
        return <PointField label="On the map" {...props} />;
    }
    return (
        <Button
            label={props.value ? 'Move the pin' : 'Pin it on the map'}
            icon="map-outline"
            variant="plain"
            isCompact
            onPress={map.open}
        />
    );
};
