import { Card } from '../../common/Card';
import { ChampionStep } from './ChampionStep';
import { CheckInStep } from './CheckInStep';
import { EntriesStep } from './EntriesStep';
import { ResultsStep } from './ResultsStep';
import { StepIndicator } from './StepIndicator';
import { UnenteredAttendeesBanner } from './UnenteredAttendeesBanner';

const STEPS = [
    { label: 'Entries', Content: EntriesStep },
    { label: 'Check-in', Content: CheckInStep },
    { label: 'Draw', Content: CheckInStep },
    { label: 'Results', Content: ResultsStep },
    { label: 'Podium', Content: ChampionStep },
];

function getStepIndex({ status, counts }) {
    const isEveryoneCheckedIn = counts.checkedIn >= 2 && counts.checkedIn === counts.entered;
    return { entries: 0, check_in: isEveryoneCheckedIn ? 2 : 1, running: 3, finished: 4 }[status];
}

/** Shows a host where the tournament stands, and the one thing to do next. */
export const HostGuideCard = ({ tournament, onChangeTab }) => {
    const stepIndex = getStepIndex(tournament);
    const { Content } = STEPS[stepIndex];
    return (
        <Card>
            <StepIndicator labels={STEPS.map((step) => step.label)} currentIndex={stepIndex} />
            {tournament.entrantKind === 'individual' && !tournament.format ? (
                <UnenteredAttendeesBanner tournament={tournament} />
            ) : null}
            <Content tournament={tournament} onChangeTab={onChangeTab} />
        </Card>
    );
};
