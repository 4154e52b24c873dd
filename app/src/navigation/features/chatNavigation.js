export const chatNavigation = {};
