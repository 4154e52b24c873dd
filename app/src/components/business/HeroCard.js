import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

// A longer amount in the largest type would wrap between its digits on a narrow phone.
const MAX_DISPLAY_VALUE_LENGTH = 13;

/** formatMoney joins a currency code to its digits with U+00A0, which would force a line break between the digits. */
const allowBreakAfterCurrency = (text) => text.replace('\u00a0', ' ');

/** The gradient card that leads a screen with one figure or name. `children` go below it. */
export const HeroCard = ({ icon, label, value, caption, trailing, children }) => {
    const styles = useStyles();
    return (
        <Gradient style={styles.card}>
            <View style={[styles.circle, styles.largeCircle]} />
            <View style={[styles.circle, styles.smallCircle]} />
            <Row gap={16}>
                <View style={styles.disc}>
                    <Icon name={icon} size={26} color="onGradient" />
                </View>
                <Column gap={0} fills>
                    <AppText variant="small" color="onGradient">
                        {label}
                    </AppText>
                    <AppText variant={value.length > MAX_DISPLAY_VALUE_LENGTH ? 'title' : 'display'} color="onGradient">
                        {allowBreakAfterCurrency(value)}
                    </AppText>
                    {caption ? (
                        <AppText variant="caption" color="onGradient">
                            {caption}
                        </AppText>
                    ) : null}
                </Column>
                {trailing}
            </Row>
            {children}
        </Gradient>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 16, padding: 20, borderRadius: 16, overflow: 'hidden' },
    disc: {
        width: 52,
        height: 52,
        borderRadius: 26,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.onGradientTint,
    },
    circle: { position: 'absolute', borderRadius: 90, opacity: 0.35, backgroundColor: colors.onGradientTint },
    largeCircle: { top: -90, right: -50, width: 180, height: 180 },
    smallCircle: { right: 70, bottom: -50, width: 90, height: 90 },
}));
