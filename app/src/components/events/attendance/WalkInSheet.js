import { formatCount } from '@sevenish/core/common/text';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { checkInWalkIn } from '../../../services/eventService';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { PersonRow } from '../../common/PersonRow';
import { Sheet } from '../../common/Sheet';

/** Lets a host check in an `attendee` who came without answering Going. */
export const WalkInSheet = ({ event, attendee: { person, guestNames }, isOpen, onClose }) => {
    const missingPlaceCount = 1 + guestNames.length - getFreePlaceCount(event);
    const raisesCapacity = missingPlaceCount > 0;
    const checkIn = useEventMutation(() => checkInWalkIn(event.id, { userId: person.id, raisesCapacity }), {
        successMessage: 'Checked in, and now under Going.',
        onSuccess: onClose,
    });
    return (
        <Sheet
            title="Check in a walk-in"
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button label="Check in" icon="checkmark" isBusy={checkIn.isPending} onPress={() => checkIn.mutate()} />
            }
        >
            <PersonRow person={person} />
            <AppText variant="small" color="quiet">
                Their answer changes to Going, and they're told.
            </AppText>
            {raisesCapacity ? (
                <Banner
                    icon="people"
                    color="caution"
                    message={`There isn't room, so this adds ${formatCount(missingPlaceCount, 'place')} to the event.`}
                />
            ) : null}
        </Sheet>
    );
};
