import { View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must not contain other controls. */
export const Card = ({ style, ...props }) => {
    const styles = useStyles();
    const Container = props.onPress ? Touchable : View;
    return <Container style={[styles.card, style]} {...props} />;
};

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 12, padding: GUTTER, borderRadius: 16, backgroundColor: colors.card, boxShadow: colors.shadow },
}));
