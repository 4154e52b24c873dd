export const dataRightsFeature = {};
