export const mapNavigation = {};
