import { isOnlyForAdults } from '@sevenish/core/groups/ageRange';
import { Banner } from '../common/Banner';

/** Explains why the viewer sees fewer people than the group's size. */
export const HiddenMembersNote = ({ group }) => {
    if (group.role === 'customer') {
        return (
            <Banner
                icon="eye-off-outline"
                color="quiet"
                message="Customers are hidden from one another unless they choose to be listed."
            />
        );
    }
    if (!group.role && !isOnlyForAdults(group)) {
        return (
            <Banner
                icon="shield-checkmark-outline"
                color="quiet"
                message="Under-18s are listed only to fellow members."
            />
        );
    }
    return null;
};
