import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Pass `hasFloatingButton` to the list beneath, so that its last row stays reachable. */
export const FloatingButton = ({ label, icon = 'add', onPress }) => {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.button}>
            <Gradient style={styles.disc}>
                <Icon name={icon} size={28} color="onGradient" />
            </Gradient>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    button: { position: 'absolute', right: GUTTER, bottom: GUTTER, borderRadius: 28, boxShadow: colors.shadow },
    disc: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
}));
