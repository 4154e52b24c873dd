import { delayInputSchema, MAX_DELAY_MINUTES } from '@sevenish/core/tournaments/inputSchemas';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { delayPlay } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FormField } from '../../common/FormField';
import { NumberField } from '../../common/NumberField';
import { Sheet } from '../../common/Sheet';
import { VenueField } from '../VenueField';

const STEP_MINUTES = 5;

export const DelaySheet = ({ tournament, isOpen, onClose }) => {
    const { control, handleSubmit } = useSchemaForm(delayInputSchema, { minutes: 15, venueId: null });
    const delay = useTournamentMutation(tournament, delayPlay, {
        successMessage: 'Matches moved. The players have been told.',
        onSuccess: onClose,
    });
    return (
        <Sheet
            title="Running late"
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button
                    label="Move the matches"
                    isBusy={delay.isPending}
                    onPress={() => handleSubmit((values) => delay.mutate(values))()}
                />
            }
        >
            <AppText variant="small" color="quiet">
                The day's matches without a result start later, and their players are told. Later days keep their times.
            </AppText>
            <FormField
                control={control}
                as={NumberField}
                name="minutes"
                label="Minutes late"
                min={STEP_MINUTES}
                max={MAX_DELAY_MINUTES}
                step={STEP_MINUTES}
            />
            <FormField
                control={control}
                as={VenueField}
                name="venueId"
                timetable={tournament.timetable}
                anyLabel="All venues"
            />
        </Sheet>
    );
};
