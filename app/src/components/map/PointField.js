import { getRoundLengthKm } from '@sevenish/core/map/scale';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { usePickerArea } from '../../hooks/map/usePickerArea';
import { FieldFrame } from '../common/FieldFrame';
import { Spinner } from '../common/Spinner';
import { MapView } from './MapView';
import { PointFieldBar } from './PointFieldBar';

const PIN_ID = 'value';
const DEFAULT_STEP_KM = 0.5;
const MAX_STEP_PIXELS = 24;

/** A form field whose value is a point tapped on the map. It opens around `center`, the value or the member's town. */
export const PointField = ({ label, value, onChange, error, hint, hobbyName, center, height = 220 }) => {
    const styles = useStyles();
    const area = usePickerArea({ center, value });
    const [viewport, setViewport] = useState(null);
    const pins = useMemo(() => (value ? [{ id: PIN_ID, point: value, hobbyName }] : []), [value, hobbyName]);

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <View style={[styles.box, Boolean(error) && styles.invalid]}>
                {area ? (
                    <>
                        <MapView
                            label={label ? `Map: ${label}` : undefined}
                            center={area.center}
                            viewRadiusKm={area.radiusKm}
                            pins={pins}
                            selectedPinId={PIN_ID}
                            onPress={onChange}
                            onViewportChange={setViewport}
                            style={{ height }}
                        />
                        <PointFieldBar
                            point={value}
                            mapCenter={viewport?.center ?? area.center}
                            stepKm={viewport ? getRoundLengthKm(viewport, MAX_STEP_PIXELS) : DEFAULT_STEP_KM}
                            onChange={onChange}
                        />
                    </>
                ) : (
                    <View style={{ height: height + MIN_TOUCH_SIZE }}>
                        <Spinner />
                    </View>
                )}
            </View>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    box: {
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: 8,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    invalid: { borderColor: colors.bad },
}));
