import Toast from 'react-native-toast-message';

export const showSuccessToast = (message) => Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });

export const showErrorToast = (error) => Toast.show({ type: 'error', text1: error.message, visibilityTime: 5000 });

/** The `onError` of a mutation whose `error` is rendered inline. */
export const skipErrorToast = () => {};
