import { StyleSheet, View } from 'react-native';
import { describeAvailability } from '../../../utils/proposals/labels';
import { TimeTile } from './TimeTile';

/** The times of `suggestions` (suggestionsSchema) as toggles. With `isFull`, no more can be selected. */
export const TimeSuggestions = ({ suggestions, selectedTimes, isFull = false, onToggle }) => (
    <View role="group" aria-label="Suggested times" style={styles.grid}>
        {suggestions.times.map(({ at, freeCount }) => (
            <TimeTile
                key={at}
                role="checkbox"
                at={at}
                timeZone={suggestions.timeZone}
                availability={describeAvailability(freeCount, suggestions)}
                isSelected={selectedTimes.includes(at)}
                disabled={isFull && !selectedTimes.includes(at)}
                onPress={() => onToggle(at)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
