export const safetyNavigation = {};
