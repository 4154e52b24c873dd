import { formatCount } from '@sevenish/core/common/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Button } from '../../common/Button';
import { DelaySheet } from './DelaySheet';
import { NextRoundStep } from './NextRoundStep';
import { StepText } from './StepText';

export const ResultsStep = ({ tournament, onChangeTab }) => {
    const { counts, format, allowsReports } = tournament;
    const delaySheet = useDisclosure();
    if (counts.unplayed === 0) {
        return <NextRoundStep tournament={tournament} />;
    }
    const remainingText = `${formatCount(counts.unplayed, 'match', 'matches')} to play`;
    return (
        <>
            <StepText
                title={format.kind === 'swiss' ? `Round ${counts.swissRounds}: ${remainingText}` : remainingText}
                message={
                    allowsReports
                        ? 'Tap a match to enter its score, or let both sides agree it in the app.'
                        : 'Tap a match to enter its score.'
                }
            />
            <Button label="Enter results" icon="create-outline" onPress={() => onChangeTab('schedule')} />
            <Button label="Running late" icon="time-outline" variant="tinted" onPress={delaySheet.open} />
            <DelaySheet tournament={tournament} isOpen={delaySheet.isOpen} onClose={delaySheet.close} />
        </>
    );
};
