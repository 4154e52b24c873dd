import { describePoint, formatLength } from '@sevenish/core/places/describePoint';
import { getDestinationPoint } from '@sevenish/core/places/distance';
import { StyleSheet } from 'react-native';
import { useNearestTown } from '../../hooks/map/useNearestTown';
import { useDisclosure } from '../../hooks/useDisclosure';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const DIRECTIONS = [
    { name: 'west', icon: 'arrow-back', bearingDegrees: 270 },
    { name: 'north', icon: 'arrow-up', bearingDegrees: 0 },
    { name: 'south', icon: 'arrow-down', bearingDegrees: 180 },
    { name: 'east', icon: 'arrow-forward', bearingDegrees: 90 },
];

function getStatusText(point, town) {
    if (!point) {
        return 'Tap to drop a pin';
    }
    return town ? describePoint(point, town) : 'Pin dropped';
}

/** Describes `point` in words, with buttons that set and move it by keyboard or screen reader. */
export const PointFieldBar = ({ point, mapCenter, stepKm, onChange }) => {
    const { data: town } = useNearestTown(point);
    const arrows = useDisclosure();
    const adjustAction = arrows.isOpen
        ? { label: 'Hide arrows', onPress: arrows.close }
        : { label: 'Adjust', onPress: arrows.open };
    // One Button takes every action, so that it keeps the focus from one step to the next.
    const action = point ? adjustAction : { label: 'Pin the centre', onPress: () => onChange(mapCenter) };

    return (
        <>
            <Row style={styles.status}>
                <Icon name={point ? 'location' : 'location-outline'} size={18} color={point ? 'brand' : 'quiet'} />
                <AppText aria-live="polite" variant="small" color={point ? 'text' : 'quiet'} style={styles.text}>
                    {getStatusText(point, town)}
                </AppText>
                <Button variant="plain" isCompact style={styles.action} {...action} />
            </Row>
            {point && arrows.isOpen ? (
                <Row gap={12} style={styles.arrows}>
                    {DIRECTIONS.map(({ name, icon, bearingDegrees }) => (
                        <IconButton
                            key={name}
                            icon={icon}
                            label={`Move the pin ${formatLength(stepKm)} ${name}`}
                            variant="tinted"
                            onPress={() => onChange(getDestinationPoint(point, stepKm, bearingDegrees))}
                        />
                    ))}
                </Row>
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    status: { paddingLeft: 12 },
    text: { flex: 1, paddingVertical: 4 },
    action: { paddingHorizontal: 12 },
    arrows: { justifyContent: 'center', paddingBottom: 8 },
});
