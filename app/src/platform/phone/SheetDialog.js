import { useEffect } from 'react';
import { BackHandler, View } from 'react-native';

/** Makes a sheet's content modal for screen readers, and closes it on Android's back button. */
export const SheetDialog = ({ onClose, style, children }) => {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <View aria-modal onAccessibilityEscape={onClose} style={style}>
            {children}
        </View>
    );
};
