import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { View } from 'react-native';
import { SOLID_HUES } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HobbyIcon } from '../common/HobbyIcon';
import { Row } from '../common/Row';

/** A thread card under a band in the hobby's hue. `actions` are header IconButtons. */
export const CardFrame = ({ hobbyName, title, subtitle, actions, children }) => {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <Row style={[styles.band, { backgroundColor: SOLID_HUES[describeHobby(hobbyName).category] }]}>
                <View style={styles.disc}>
                    <HobbyIcon hobbyName={hobbyName} size={24} color="onGradient" />
                </View>
                <Column gap={0} fills>
                    <AppText variant="subtitle" color="onGradient" numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color="onGradient">
                        {subtitle}
                    </AppText>
                </Column>
                <Row gap={0}>{actions}</Row>
            </Row>
            <Column style={styles.content}>{children}</Column>
        </Card>
    );
};

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 0, padding: 0 },
    band: { paddingLeft: 12, paddingRight: 4, paddingVertical: 10, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
    disc: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 20,
        backgroundColor: colors.onGradientTint,
    },
    content: {
        padding: 12,
        borderWidth: 1,
        borderTopWidth: 0,
        borderBottomLeftRadius: 16,
        borderBottomRightRadius: 16,
        borderColor: colors.outline,
    },
}));
