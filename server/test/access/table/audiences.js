// Expected statuses that several rows share. A role without a relation to a record gets 404, and a related role
// without the right gets 403.
export const PUBLIC = { signedOut: 200, others: 200 };
export const SIGNED_IN = { others: 200 };
export const ALL_BUT_BLOCKED = { blocked: 404, others: 200 };
export const NOBODY = {};
export const LEADER_ONLY = { leader: 200 };

export const CLUB_MEMBERS = { member: 200, staff: 200, leader: 200 };
export const CLUB_ORGANISERS = { member: 403, staff: 200, leader: 200 };
export const CLUB_LEADER = { member: 403, staff: 403, leader: 200 };

export const SCHOOL_MEMBERS = { customer: 200, staff: 200, leader: 200 };
export const SCHOOL_ORGANISERS = { customer: 403, staff: 200, leader: 200 };
export const SCHOOL_OWNER = { customer: 403, staff: 403, leader: 200 };
