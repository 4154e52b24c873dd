import { isOpenStatus } from '@sevenish/core/events/status';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { balanceMatch } from '../../../services/eventService';
import { Button } from '../../common/Button';
import { MatchResultSheet } from './MatchResultSheet';

/** A host's buttons under the teams. */
export const MatchActions = ({ event, hasResult }) => {
    const resultSheet = useDisclosure();
    const balancing = useEventMutation(balanceMatch, { successMessage: 'Teams balanced by level and size.' });
    return (
        <>
            {event.status === 'scheduled' ? null : (
                <Button
                    label={hasResult ? 'Correct result' : 'Record result'}
                    icon="trophy-outline"
                    variant={hasResult ? 'tinted' : 'solid'}
                    onPress={resultSheet.open}
                />
            )}
            {isOpenStatus(event.status) && !hasResult ? (
                <Button
                    label="Balance teams"
                    icon="shuffle"
                    variant="tinted"
                    disabled={event.goingCount === 0}
                    isBusy={balancing.isPending}
                    onPress={() => balancing.mutate(event.id)}
                />
            ) : null}
            <MatchResultSheet event={event} isOpen={resultSheet.isOpen} onClose={resultSheet.close} />
        </>
    );
};
