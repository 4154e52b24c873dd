import { useNavigation } from '@react-navigation/native';
import { MAX_OFFERS_PER_WEEK, OFFER_RADIUS_KM } from '@sevenish/core/events/rules';
import { useMe } from '../../contexts/MeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { eventQueries, setOfferSubscription } from '../../services/eventService';
import { Banner } from '../common/Banner';
import { SwitchRow } from '../common/SwitchRow';

const DESCRIPTION = `Ask me when an event within ${OFFER_RADIUS_KM} km needs someone at my level, at most ${MAX_OFFERS_PER_WEEK} times a week`;

export const OfferSubscriptionRow = () => {
    const me = useMe();
    const navigation = useNavigation();
    const { data } = useApiQuery(eventQueries.offerSubscription);
    const subscription = useApiMutation(setOfferSubscription, { invalidates: [eventQueries.offerSubscription.path] });
    if (me.isMinor) {
        return null;
    }
    const isSubscribed = subscription.isPending ? subscription.variables : data?.isSubscribed;
    const needsFreeTimes = isSubscribed && me.freeTimes.length === 0;
    return (
        <>
            <SwitchRow
                icon="flash-outline"
                title="One short"
                description={DESCRIPTION}
                value={isSubscribed}
                onChange={subscription.mutate}
            />
            {needsFreeTimes ? (
                <Banner
                    icon="time-outline"
                    color="caution"
                    message="To be asked, say when you're usually free."
                    action={{ label: 'Add times', onPress: () => navigation.navigate('EditProfile') }}
                />
            ) : null}
        </>
    );
};
