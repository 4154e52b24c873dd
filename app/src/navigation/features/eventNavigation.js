export const eventNavigation = {};
