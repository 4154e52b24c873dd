export const noticesFeature = {};
