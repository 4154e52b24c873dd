import { Keyboard, StyleSheet } from 'react-native';
import { useFieldBoxStyle } from '../../hooks/useFieldBoxStyle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A field's box that shows its value and opens a sheet of choices. */
export const SelectBox = ({ label, text, icon, isPlaceholder = false, error, onPress }) => {
    const boxStyle = useFieldBoxStyle({ error });

    const handlePress = () => {
        Keyboard.dismiss();
        onPress();
    };

    return (
        <Touchable aria-label={`${label}: ${text}`} onPress={handlePress} style={boxStyle}>
            {icon ? <Icon name={icon} color="quiet" /> : null}
            <AppText color={isPlaceholder ? 'quiet' : 'text'} numberOfLines={1} style={styles.text}>
                {text}
            </AppText>
            <Icon name="chevron-down" color="quiet" />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    text: { flex: 1, textAlign: 'left' },
});
