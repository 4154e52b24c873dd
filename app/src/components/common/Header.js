import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const renderActions = (actions) =>
    actions.map((action) => <IconButton key={action.label} variant="header" {...action} />);

/**
 * `actions` and `leadingActions` are lists of IconButton props; the default leading action is Back.
 * `titleContent` replaces the centred title.
 */
export const Header = ({ title, titleContent, actions = [], leadingActions }) => {
    const { colors } = useTheme();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const startActions = leadingActions ?? [{ icon: 'arrow-back', label: 'Back', onPress: () => navigation.goBack() }];
    // Equal side widths keep the title centred.
    const sideStyle = titleContent ? null : { width: Math.max(startActions.length, actions.length) * MIN_TOUCH_SIZE };

    return (
        <LinearGradient colors={colors.headerGradient} style={{ paddingTop: insets.top }}>
            <Row style={styles.bar}>
                <Row gap={0} style={sideStyle}>
                    {renderActions(startActions)}
                </Row>
                <View style={styles.title}>
                    {titleContent ?? (
                        <AppText
                            role="heading"
                            variant="title"
                            color="onGradient"
                            isCentered
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        >
                            {title}
                        </AppText>
                    )}
                </View>
                <Row gap={0} style={[styles.endActions, sideStyle]}>
                    {renderActions(actions)}
                </Row>
            </Row>
        </LinearGradient>
    );
};

const styles = StyleSheet.create({
    bar: { minHeight: 60, paddingHorizontal: 12 },
    title: { flex: 1, minWidth: 0 },
    endActions: { justifyContent: 'flex-end' },
});
