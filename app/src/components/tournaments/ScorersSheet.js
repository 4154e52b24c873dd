import { useTournamentMutation } from '../../hooks/tournaments/useTournamentMutation';
import { setScorer } from '../../services/tournamentService';
import { AppText } from '../common/AppText';
import { PersonCheckbox } from '../common/PersonCheckbox';
import { Sheet } from '../common/Sheet';
import { AttendeeList } from './AttendeeList';

export const ScorersSheet = ({ tournament, isOpen, onClose }) => {
    const change = useTournamentMutation(tournament, setScorer);
    return (
        <Sheet title="Scorers" isOpen={isOpen} onClose={onClose}>
            <AppText variant="small" color="quiet">
                Scorers can enter any result and settle disputes, as hosts can.
            </AppText>
            <AttendeeList
                tournament={tournament}
                emptyMessage="Nobody is going yet. Invite your scorers to the event first."
                renderPerson={(person) => (
                    <PersonCheckbox
                        key={person.id}
                        person={person}
                        isSelected={person.isScorer}
                        onPress={() => change.mutate({ userId: person.id, isScorer: !person.isScorer })}
                    />
                )}
            />
        </Sheet>
    );
};
