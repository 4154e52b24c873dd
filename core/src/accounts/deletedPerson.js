export const DELETED_PERSON = Object.freeze({ id: null, displayName: 'Deleted user', photoUrl: null });
