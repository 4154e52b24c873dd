const PAYOUT_STATES = {
    active: {
        icon: 'checkmark-circle',
        color: 'good',
        label: 'Active',
        message: 'Your payout method is connected. Customers can pay you in the app.',
        isActive: true,
    },
    pending: {
        icon: 'card-outline',
        color: 'caution',
        label: 'Pending',
        message: 'Connect a payout method so that customers can pay you in the app.',
        canConnect: true,
    },
    unavailable: {
        icon: 'information-circle-outline',
        color: 'caution',
        label: 'Pending',
        message: 'Online payment is not set up on this server. Take payment in person and add it as credit.',
    },
    suspended: {
        icon: 'ban',
        color: 'bad',
        label: 'Suspended',
        message: "Moderators have suspended this business. You can refund and cancel, but you can't take money.",
    },
};

export const describePayoutState = ({ status, hasPaymentService }) =>
    hasPaymentService || status === 'suspended' ? PAYOUT_STATES[status] : PAYOUT_STATES.unavailable;
