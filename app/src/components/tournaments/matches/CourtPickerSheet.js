import { COURT_LABELS, COURT_PLURALS } from '@sevenish/core/tournaments/labels';
import { Button } from '../../common/Button';
import { ChipsField } from '../../common/ChipsField';
import { Sheet } from '../../common/Sheet';

export const CourtPickerSheet = ({ timetable: { venues, courtKind }, value, onChange, isOpen, onClose }) => {
    const listOptions = (venue) =>
        Array.from({ length: venue.courtCount }, (_, index) => ({
            value: index + 1,
            label: `${COURT_LABELS[courtKind]} ${index + 1}`,
        }));
    return (
        <Sheet
            title={`Schedule by ${courtKind}`}
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button
                    label={`Show all ${COURT_PLURALS[courtKind]}`}
                    variant="tinted"
                    onPress={() => onChange(null)}
                />
            }
        >
            {venues.map((venue) => (
                <ChipsField
                    key={venue.id}
                    label={venue.name}
                    options={listOptions(venue)}
                    value={value?.venueId === venue.id ? value.court : null}
                    onChange={(court) => onChange({ venueId: venue.id, court })}
                />
            ))}
        </Sheet>
    );
};
