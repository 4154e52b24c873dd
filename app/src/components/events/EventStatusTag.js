import { formatCount } from '@sevenish/core/common/text';
import { ANSWER_LABELS } from '@sevenish/core/events/labels';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { Tag } from '../common/Tag';
import { ANSWER_STYLES } from './eventDisplay';

function getTagProps(event) {
    if (event.status === 'cancelled') {
        return { label: 'Cancelled', icon: 'close-circle', color: 'bad' };
    }
    if (event.status === 'live') {
        return { label: 'On now', icon: 'radio', color: 'brandText' };
    }
    if (event.status === 'finished') {
        return { label: 'Finished' };
    }
    if (event.isHost) {
        return { label: 'Hosting', icon: 'star', color: 'brandText' };
    }
    if (event.myAnswer) {
        const { icon, color } = ANSWER_STYLES[event.myAnswer];
        return { label: ANSWER_LABELS[event.myAnswer], icon, color };
    }
    return getFreePlaceCount(event) === 0
        ? { label: 'Full', color: 'caution' }
        : { label: `${formatCount(getFreePlaceCount(event), 'place')} left`, color: 'brandText' };
}

/** The one thing that the viewer most needs to know about where they stand with `event`. */
export const EventStatusTag = ({ event }) => <Tag {...getTagProps(event)} />;
