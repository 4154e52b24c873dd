import { isOpenStatus } from '@sevenish/core/events/status';
import { useLocationSharing } from '../../../contexts/LocationSharingContext';
import { useMe } from '../../../contexts/MeContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { groupQueries } from '../../../services/groupService';
import { Section } from '../../common/Section';
import { SwitchRow } from '../../common/SwitchRow';

/** The location switch on a business group's event, for an adult member who is going. */
export const SharingSection = ({ event }) => {
    const me = useMe();
    const { shares, startSharing, stopSharing, isSwitching } = useLocationSharing();
    const { status } = event;
    const isEligible =
        event.group?.type === 'business' && event.myAnswer === 'going' && isOpenStatus(status) && !me.isMinor;
    const { data: group } = useApiQuery(groupQueries.group(event.groupId), { enabled: isEligible });
    if (!isEligible || !group?.role) {
        return null;
    }
    const description =
        status === 'live'
            ? 'Only the owner and staff see it. It updates every minute while the app is open, and stops when the event ends.'
            : 'You can switch this on once the event starts.';
    return (
        <Section>
            <SwitchRow
                icon="navigate-outline"
                title="Share my location"
                description={description}
                value={shares.some((share) => share.eventId === event.id)}
                disabled={status !== 'live' || isSwitching}
                onChange={(isOn) => (isOn ? startSharing(event.id) : stopSharing(event.id))}
            />
        </Section>
    );
};
