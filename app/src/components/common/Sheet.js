import { BottomSheetBackdrop, BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { SheetContent } from './SheetContent';

const ANIMATION = { duration: 220 };

const Backdrop = (props) => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View style={[style, useStyles().background]} />;

const Handle = () => {
    const styles = useStyles();
    return (
        <View style={styles.handle}>
            <View style={styles.handleBar} />
        </View>
    );
};

/**
 * A bottom sheet with a title, scrolling content and a fixed `footer`. It renders in a portal, where a
 * screen's own contexts are absent: pass `control` to FormFields, and route params as props.
 */
export const Sheet = ({ isOpen, onClose, ...contentProps }) => {
    const modalRef = useRef(null);
    const isPresentedRef = useRef(false);
    const insets = useSafeAreaInsets();
    // The portal is above every screen, so the sheet hides while another screen covers its own.
    const isVisible = useIsFocused() && isOpen;

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        const modal = modalRef.current;
        isPresentedRef.current = true;
        // The sheet rises only for its own fields, so a keyboard that is already open would cover it.
        Keyboard.dismiss();
        modal.present();
        return () => {
            if (isPresentedRef.current) {
                isPresentedRef.current = false;
                modal.dismiss();
            }
        };
    }, [isVisible]);

    const handleDismiss = () => {
        const wasDismissedByGesture = isPresentedRef.current;
        if (wasDismissedByGesture) {
            isPresentedRef.current = false;
            onClose();
        }
    };

    return (
        <BottomSheetModal
            ref={modalRef}
            onDismiss={handleDismiss}
            stackBehavior="push"
            topInset={insets.top}
            animationConfigs={ANIMATION}
            // Content panning would take drags away from sliders and scroll views.
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
        >
            <BottomSheetView>
                <SheetContent onClose={onClose} {...contentProps} />
            </BottomSheetView>
        </BottomSheetModal>
    );
};

const useStyles = createThemedStyles((colors) => ({
    background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card },
    handle: { alignItems: 'center', paddingVertical: 8 },
    handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.outline },
}));
