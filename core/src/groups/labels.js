export const GROUP_TYPE_LABELS = { public: 'Public', private: 'Private', business: 'Business' };

const CLUB_ROLE_LABELS = { leader: 'Leader', staff: 'Co-organiser', member: 'Member' };
const BUSINESS_ROLE_LABELS = { leader: 'Owner', staff: 'Staff', customer: 'Customer' };

export const getRoleLabel = (groupType, role) =>
    groupType === 'business' ? BUSINESS_ROLE_LABELS[role] : CLUB_ROLE_LABELS[role];
