import { formatCount } from '@sevenish/core/common/text';
import { rsvpInputSchema } from '@sevenish/core/events/inputSchemas';
import { getFreePlaceCount } from '@sevenish/core/events/status';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { answerEvent } from '../../../services/eventService';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { FormField } from '../../common/FormField';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

const guestsFormSchema = rsvpInputSchema.pick({ guestNames: true });

function describeGuestPlaces(event) {
    if (event.myAnswer === 'waiting') {
        return "Your guests wait with you. You're in once there is room for all of you.";
    }
    const freePlaceCount = getFreePlaceCount(event);
    const placesText = freePlaceCount === 0 ? 'none is' : formatCount(freePlaceCount, 'is', 'are');
    const removalText = event.myGuestNames.length > 0 ? ' Clear a name to give theirs back.' : '';
    return `Each guest takes a place, and ${placesText} left.${removalText}`;
}

/** Has one field for each guest that the member may bring. Empty fields are left out. */
export const GuestsSheet = ({ event, isOpen, onClose }) => {
    const fieldCount = Math.max(event.maxGuests, event.myGuestNames.length);
    const values = { guestNames: Array.from({ length: fieldCount }, (_, index) => event.myGuestNames[index] ?? '') };
    const form = useSchemaForm(guestsFormSchema, values, { values });
    const saving = useEventMutation(({ guestNames }) => answerEvent(event.id, { answer: event.myAnswer, guestNames }), {
        onSuccess: onClose,
    });
    const submitGuests = form.handleSubmit((input) => saving.mutate(input));
    return (
        <Sheet
            title="Your guests"
            isOpen={isOpen}
            onClose={onClose}
            footer={<Button label="Save guests" icon="checkmark" isBusy={saving.isPending} onPress={submitGuests} />}
        >
            <Banner message={describeGuestPlaces(event)} />
            {values.guestNames.map((_, index) => (
                <FormField
                    key={index}
                    as={TextField}
                    control={form.control}
                    name={`guestNames.${index}`}
                    label={`Guest ${index + 1}`}
                    icon="person-outline"
                    placeholder="Their name"
                    autoCapitalize="words"
                />
            ))}
        </Sheet>
    );
};
