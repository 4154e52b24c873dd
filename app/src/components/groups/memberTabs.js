/** The lists of Manage members, by the API's `status` filter. `buttons` are member actions shown on each card. */
export const MEMBER_TABS = {
    active: {
        label: 'Members',
        sinceLabel: 'Joined',
        buttons: [],
        empty: { icon: 'people-outline', title: 'Nobody to show' },
    },
    requested: {
        label: 'Requests',
        sinceLabel: 'Asked',
        buttons: [
            { action: 'approve', permission: 'manageMembers', label: 'Approve', icon: 'checkmark', variant: 'solid' },
            { action: 'decline', permission: 'manageMembers', label: 'Decline', variant: 'tinted', color: 'text' },
        ],
        empty: {
            icon: 'hand-right-outline',
            title: 'No requests waiting',
            message: "We'll tell you when someone asks to join.",
        },
    },
    invited: {
        label: 'Invited',
        sinceLabel: 'Invited',
        buttons: [{ action: 'uninvite', permission: 'invite', label: 'Withdraw invite', variant: 'tinted' }],
        empty: {
            icon: 'mail-outline',
            title: 'No open invites',
            message: 'Bonds you invite show here until they answer.',
        },
    },
    banned: {
        label: 'Banned',
        sinceLabel: 'Banned',
        buttons: [{ action: 'unban', permission: 'liftBans', label: 'Lift ban', variant: 'tinted' }],
        empty: { icon: 'happy-outline', title: 'Nobody is banned', message: 'Long may it last.' },
    },
};
