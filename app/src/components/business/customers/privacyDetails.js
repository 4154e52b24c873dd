/** Returns how a member's two privacy settings read to the owner and staff. */
export const describePrivacy = ({ isListed, shareLocation }) => ({
    listing: isListed
        ? { icon: 'eye-outline', label: 'Visible', sentence: 'Visible to other customers' }
        : { icon: 'eye-off-outline', label: 'Hidden', sentence: 'Hidden from other customers' },
    location: shareLocation
        ? { icon: 'navigate', label: 'Sharing location', sentence: 'Shared until the event ends' }
        : { icon: 'navigate-outline', label: 'Location off', sentence: 'Not shared' },
});
