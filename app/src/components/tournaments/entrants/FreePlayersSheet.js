import { Button } from '../../common/Button';
import { PersonRow } from '../../common/PersonRow';
import { Sheet } from '../../common/Sheet';
import { AttendeeList } from '../AttendeeList';

/** Lets a host pick among the attendees who are in no entry. */
export const FreePlayersSheet = ({ tournament, isBusy, onAdd, ...sheetProps }) => (
    <Sheet {...sheetProps}>
        <AttendeeList
            tournament={tournament}
            withoutTeam
            emptyMessage="Nobody to add. People who answer Going without entering appear here."
            renderPerson={(person) => (
                <PersonRow key={person.id} person={person}>
                    <Button
                        label="Add"
                        aria-label={`Add ${person.displayName}`}
                        variant="tinted"
                        isCompact
                        disabled={isBusy}
                        onPress={() => onAdd(person.id)}
                    />
                </PersonRow>
            )}
        />
    </Sheet>
);
