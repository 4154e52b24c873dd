export const businessFeature = {};
