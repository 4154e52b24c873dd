import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

/** Sets off a member's own words, such as a bio or the note on a request. */
export const Quote = ({ text }) => {
    const styles = useStyles();
    return (
        <View style={styles.quote}>
            <AppText variant="small">{text}</AppText>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    quote: {
        padding: 12,
        borderRadius: 8,
        borderLeftWidth: 3,
        borderColor: colors.brand,
        backgroundColor: colors.field,
    },
}));
