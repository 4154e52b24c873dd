/** The payment service's pages replace the app's tab, because a pop-up that opens after a request is blocked. */
export const paymentPages = { client: 'browser', openPage: async (url) => window.location.assign(url) };
