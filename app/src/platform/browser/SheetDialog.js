import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const FOCUSABLE_SELECTOR = 'button:not([disabled]), input, textarea, a[href], [tabindex="0"]';

function keepFocusInside(dialog, event) {
    const elements = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
    const [edgeElement, oppositeElement] = event.shiftKey
        ? [elements[0], elements.at(-1)]
        : [elements.at(-1), elements[0]];
    if (event.target === edgeElement || event.target === dialog) {
        event.preventDefault();
        oppositeElement.focus();
    }
}

/** Makes a sheet's content a modal dialog: it takes and traps the focus, and closes on Escape. */
export const SheetDialog = ({ title, onClose, style, children }) => {
    const dialogRef = useRef(null);

    useEffect(() => {
        const opener = document.activeElement;
        dialogRef.current.focus({ preventScroll: true });
        return () => opener.focus({ preventScroll: true });
    }, []);

    // Removing the focused control moves the focus to the body, where the dialog gets no key events.
    useEffect(() => {
        const dialog = dialogRef.current;
        const observer = new MutationObserver(() => {
            if (document.activeElement === document.body) {
                dialog.focus({ preventScroll: true });
            }
        });
        observer.observe(dialog, { childList: true, subtree: true });
        return () => observer.disconnect();
    }, []);

    const handleKeyDown = (event) => {
        if (event.key === 'Escape') {
            onClose();
        } else if (event.key === 'Tab') {
            keepFocusInside(dialogRef.current, event);
        }
    };

    return (
        <View
            ref={dialogRef}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            onKeyDownCapture={handleKeyDown}
            style={[style, styles.dialog]}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    dialog: { outlineStyle: 'none' },
});
