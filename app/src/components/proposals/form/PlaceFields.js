import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../../constants/theme';
import { Chip } from '../../common/Chip';
import { TextField } from '../../common/TextField';
import { PointField } from '../../map/PointField';

const SOURCE_ICONS = { thread: 'time-outline', nearby: 'navigate-outline' };

/** The fields `${prefix}label` and `${prefix}point`. Each of the suggested `places` fills in both. */
export const PlaceFields = ({ prefix = '', places, hobbyName }) => {
    const { field: labelField, fieldState: labelState } = useController({ name: `${prefix}label` });
    const { field: pointField, fieldState: pointState } = useController({ name: `${prefix}point` });
    const previousPlace = places.find(({ source }) => source === 'thread');
    const [mapCenter, setMapCenter] = useState(pointField.value ?? previousPlace?.point);

    const selectPlace = ({ label, point }) => {
        labelField.onChange(label);
        pointField.onChange(point);
        setMapCenter(point);
    };

    return (
        <>
            <TextField
                label="Place"
                icon="location-outline"
                placeholder="A café, a court, a park gate"
                value={labelField.value}
                onChange={labelField.onChange}
                error={labelState.error?.message}
            />
            {places.length > 0 ? (
                <ScrollView
                    horizontal
                    role="radiogroup"
                    aria-label="Suggested places"
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroller}
                    contentContainerStyle={styles.chips}
                >
                    {places.map((place) => (
                        <Chip
                            key={place.label}
                            role="radio"
                            label={place.label}
                            icon={SOURCE_ICONS[place.source]}
                            isSelected={place.label === labelField.value}
                            onPress={() => selectPlace(place)}
                            style={styles.chip}
                        />
                    ))}
                </ScrollView>
            ) : null}
            <PointField
                label="Spot on the map"
                hobbyName={hobbyName}
                center={mapCenter}
                height={180}
                value={pointField.value}
                onChange={pointField.onChange}
                error={pointState.error?.message}
            />
        </>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginTop: -8, marginHorizontal: -GUTTER },
    chips: { gap: 8, paddingHorizontal: GUTTER },
    chip: { maxWidth: 260 },
});
