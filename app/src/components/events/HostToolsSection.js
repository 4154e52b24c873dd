import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { canOfferPlaces } from '@sevenish/core/events/rules';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { useMe } from '../../contexts/MeContext';
import { useNudge } from '../../hooks/events/useNudge';
import { useApiMutation } from '../../hooks/useApiMutation';
import { offerFreePlaces } from '../../services/eventService';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import { Column } from '../common/Column';
import { Section } from '../common/Section';
import { SettingsRow } from '../common/SettingsRow';

function showOfferOutcome({ notifiedCount }) {
    if (notifiedCount === 0) {
        showErrorToast({ message: 'Nobody else nearby fits right now. Try inviting someone.' });
    } else {
        showSuccessToast(
            `Asked ${formatCount(notifiedCount, 'person', 'people')} nearby. The first to accept gets a place.`,
        );
    }
}

export const HostToolsSection = ({ event }) => {
    const me = useMe();
    const navigation = useNavigation();
    const params = { eventId: event.id };
    const nudge = useNudge(event.id);
    const offer = useApiMutation(offerFreePlaces, { onSuccess: showOfferOutcome });
    return (
        <Section
            title="You're hosting"
            action={{ label: 'Edit', onPress: () => navigation.navigate('EditEvent', params) }}
        >
            <Column gap={0}>
                <SettingsRow
                    icon="person-add-outline"
                    title="Invite people"
                    description="Bonds, group members or anyone by link"
                    onPress={() => navigation.navigate('EventInvite', params)}
                />
                <SettingsRow
                    icon="checkbox-outline"
                    title="Check people in"
                    description="Tick off arrivals, or remove someone"
                    onPress={() => navigation.navigate('EventAttendees', params)}
                />
                <SettingsRow
                    icon="hand-left-outline"
                    title="Nudge"
                    description="Remind those who haven't answered"
                    trailing={null}
                    disabled={nudge.isPending}
                    onPress={() => nudge.mutate()}
                />
                {canOfferPlaces(event, me.isMinor) ? (
                    <SettingsRow
                        icon="flash-outline"
                        title="One short?"
                        description={`Offer ${formatCount(getFreePlaceCount(event), 'free place')} to people nearby who fit`}
                        trailing={null}
                        disabled={offer.isPending}
                        onPress={() => offer.mutate(event.id)}
                    />
                ) : null}
            </Column>
        </Section>
    );
};
