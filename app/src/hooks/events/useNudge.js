import { formatCount } from '@sevenish/core/common/text';
import { nudgeUnanswered } from '../../services/eventService';
import { showSuccessToast } from '../../utils/toasts';
import { useApiMutation } from '../useApiMutation';

const describeNudge = (count) =>
    count > 0 ? `Nudged ${formatCount(count, 'person', 'people')}.` : 'Everyone has answered.';

export const useNudge = (eventId) =>
    useApiMutation(() => nudgeUnanswered(eventId), {
        onSuccess: ({ notifiedCount }) => showSuccessToast(describeNudge(notifiedCount)),
    });
