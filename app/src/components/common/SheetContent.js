import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/theme';
import { usePlatform } from '../../contexts/PlatformContext';
import { TextInputContext } from '../../contexts/TextInputContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const TOP_CLEARANCE = 64;

export const SheetContent = ({ title, footer, onClose, children }) => {
    const styles = useStyles();
    const { SheetDialog, SheetTextInput } = usePlatform();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
    const textInput = useMemo(() => ({ Input: SheetTextInput }), [SheetTextInput]);
    const maxHeight = windowHeight - keyboardHeight - insets.top - TOP_CLEARANCE;

    return (
        <SheetDialog title={title} onClose={onClose} style={{ maxHeight, paddingBottom: insets.bottom }}>
            <Row style={styles.header}>
                <AppText role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
                <IconButton icon="close" label="Close" color="text" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <TextInputContext value={textInput}>{children}</TextInputContext>
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SheetDialog>
    );
};

const useStyles = createThemedStyles((colors) => ({
    header: {
        paddingLeft: GUTTER,
        paddingRight: 8,
        paddingBottom: 4,
        borderBottomWidth: 1,
        borderColor: colors.outline,
    },
    title: { flex: 1, minWidth: 0 },
    content: { gap: GUTTER, padding: GUTTER },
    footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.outline },
}));
