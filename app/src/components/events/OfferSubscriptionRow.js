import { MAX_OFFERS_PER_WEEK, OFFER_RADIUS_KM } from '@sevenish/core/events/rules';
import { useMe } from '../../contexts/MeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { eventQueries, setOfferSubscription } from '../../services/eventService';
import { SwitchRow } from '../common/SwitchRow';

const DESCRIPTION = `Ask me when an event within ${OFFER_RADIUS_KM} km needs someone at my level, at most ${MAX_OFFERS_PER_WEEK} times a week`;

export const OfferSubscriptionRow = () => {
    const me = useMe();
    const { data } = useApiQuery(eventQueries.offerSubscription);
    const subscription = useApiMutation(setOfferSubscription, { invalidates: [eventQueries.offerSubscription.path] });
    if (me.isMinor) {
        return null;
    }
    const isSubscribed = subscription.isPending ? subscription.variables : data?.isSubscribed;
    const needsFreeTimes = isSubscribed && me.freeTimes.length === 0;
    return (
        <SwitchRow
            icon="flash-outline"
            title="One short"
            description={needsFreeTimes ? 'To be asked, add your usual free times to your profile' : DESCRIPTION}
            value={isSubscribed}
            onChange={subscription.mutate}
        />
    );
};
