import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast({ type, message, durationMs }) {
    Toast.show({ type, text1: message, visibilityTime: durationMs });
    // Screen readers on phones do not announce a view with the alert role.
    AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccessToast = (message) => showToast({ type: 'success', message, durationMs: 2500 });

export const showErrorToast = (error) => showToast({ type: 'error', message: error.message, durationMs: 5000 });

/** The `onError` of a mutation whose `error` is rendered inline. */
export const skipErrorToast = () => {};
