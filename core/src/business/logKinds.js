import { hasPermission } from '../groups/permissions.js';

const PERMISSIONS_BY_KIND = {
    member: 'viewLog',
    charge: 'manageMoney',
    credit: 'manageMoney',
    task: 'viewLog',
    document: 'viewLog',
    group: 'viewLog',
};

export const LOG_KINDS = Object.keys(PERMISSIONS_BY_KIND);

export const listReadableLogKinds = (role) =>
    LOG_KINDS.filter((kind) => hasPermission(role, PERMISSIONS_BY_KIND[kind]));
