// The scheme is declared in app/app.config.js.
export const PHONE_APP_URL = 'sevenish://app';
