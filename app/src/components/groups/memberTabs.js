/** The lists of Manage members, by the API's `status` filter. `buttons` are member actions shown on each card. */
export const MEMBER_TABS = {
    active: {
        label: 'Members',
        icon: 'people',
        sinceLabel: 'Joined',
        buttons: [],
        empty: { icon: 'people-outline', title: 'Nobody to show' },
    },
    requested: {
        label: 'Requests',
        icon: 'hand-right',
        sinceLabel: 'Asked',
        buttons: [
            { action: 'approve', permission: 'manageMembers', label: 'Approve', icon: 'checkmark', variant: 'solid' },
            { action: 'decline', permission: 'manageMembers', label: 'Decline', icon: 'close', variant: 'outlined' },
        ],
        empty: {
            icon: 'hand-right-outline',
            title: 'No requests waiting',
            message: "We'll tell you when someone asks to join.",
        },
    },
    invited: {
        label: 'Invited',
        icon: 'mail',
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
        icon: 'ban',
        sinceLabel: 'Banned',
        buttons: [{ action: 'unban', permission: 'liftBans', label: 'Lift ban', variant: 'tinted' }],
        empty: { icon: 'happy-outline', title: 'Nobody is banned', message: 'Long may it last.' },
    },
};
