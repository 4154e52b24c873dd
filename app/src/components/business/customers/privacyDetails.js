/** Returns how a member's two privacy settings read to the owner and staff. */
export const describePrivacy = ({ isListed, shareLocation }) => ({
    listing: isListed ? { icon: 'eye-outline', label: 'Visible' } : { icon: 'eye-off-outline', label: 'Hidden' },
    location: shareLocation ? { icon: 'navigate', label: 'Shared' } : { icon: 'navigate-outline', label: 'Not shared' },
});
