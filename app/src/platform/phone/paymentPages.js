import { openURL } from 'expo-linking';

/** The payment service's pages open in the system browser, and a link there returns to the app. */
export const paymentPages = { client: 'phone', openPage: openURL };
