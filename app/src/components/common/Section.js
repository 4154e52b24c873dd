import { View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

/** A full-width block of a detail page. `action` is optional Button props, shown beside the title. */
export const Section = ({ title, action, style, children }) => {
    const styles = useStyles();
    return (
        <View style={[styles.section, style]}>
            {title ? (
                <Row>
                    <AppText role="heading" aria-level={2} variant="subtitle" style={styles.title}>
                        {title}
                    </AppText>
                    {action ? <Button variant="plain" isCompact style={styles.action} {...action} /> : null}
                </Row>
            ) : null}
            {children}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    section: { gap: 12, padding: GUTTER, backgroundColor: colors.card },
    title: { flex: 1 },
    action: { marginVertical: -10, paddingHorizontal: 4 },
}));
