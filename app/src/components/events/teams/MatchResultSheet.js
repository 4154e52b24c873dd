import { MAX_SCORE, resultInputSchema } from '@sevenish/core/events/inputSchemas';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { recordResult } from '../../../services/eventService';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { FormField } from '../../common/FormField';
import { NumberField } from '../../common/NumberField';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { TeamShirt } from './TeamShirt';

export const MatchResultSheet = ({ event, isOpen, onClose }) => {
    const values = { scores: event.teams.map((team) => ({ teamId: team.id, score: team.score ?? 0 })) };
    const form = useSchemaForm(resultInputSchema, values, { values });
    const recording = useEventMutation((result) => recordResult(event.id, result), {
        successMessage: 'Result saved.',
        onSuccess: onClose,
    });
    const submitResult = form.handleSubmit((result) => recording.mutate(result));
    return (
        <Sheet
            title="How did it end?"
            isOpen={isOpen}
            onClose={onClose}
            footer={<Button label="Save result" icon="trophy" isBusy={recording.isPending} onPress={submitResult} />}
        >
            {event.teams.map((team, index) => (
                <Row key={team.id} gap={12}>
                    <TeamShirt color={team.color} size={40} />
                    <Column fills>
                        <FormField
                            as={NumberField}
                            control={form.control}
                            name={`scores.${index}.score`}
                            label={`${team.name} score`}
                            max={MAX_SCORE}
                        />
                    </Column>
                </Row>
            ))}
        </Sheet>
    );
};
