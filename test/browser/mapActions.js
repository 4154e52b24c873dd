/** Taps the map of the visible PointField within `scope`, `position` pixels from its top left corner. */
export const tapPointField = (scope, position = { x: 120, y: 120 }) =>
    scope.getByRole('group', { name: /^Map/ }).last().click({ position });
