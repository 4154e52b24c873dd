import { formatTime } from '@sevenish/core/time/format';
import { useLocationSharing } from '../../../contexts/LocationSharingContext';
import { Banner } from '../../common/Banner';

export const SharingBanners = () => {
    const { shares, stopSharing, isSwitching } = useLocationSharing();
    return shares.map(({ eventId, groupName, endsAt }) => (
        <Banner
            key={eventId}
            isFlush
            icon="navigate"
            message={`Sharing your location with ${groupName} until ${formatTime(endsAt)}`}
            action={{ label: 'Stop', isBusy: isSwitching, onPress: () => stopSharing(eventId) }}
        />
    ));
};
