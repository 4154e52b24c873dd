import { ChipsField } from '../common/ChipsField';

/** Picks a venue's id. It renders nothing for a tournament with one venue. `anyLabel` adds a null option. */
export const VenueField = ({ timetable: { venues }, anyLabel, label = 'Venue', ...props }) => {
    if (venues.length === 1) {
        return null;
    }
    const anyOptions = anyLabel ? [{ value: null, label: anyLabel }] : [];
    const venueOptions = venues.map((venue) => ({ value: venue.id, label: venue.name }));
    return <ChipsField label={label} options={[...anyOptions, ...venueOptions]} {...props} />;
};
