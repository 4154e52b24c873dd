import { useEvent } from '../../../hooks/events/useEvent';
import { QueryView } from '../../common/QueryView';
import { EventCard } from '../../events/EventCard';

/** Says when and where the tournament is, until the draw gives each match its own time. */
export const TournamentEventCard = ({ tournament }) => (
    <QueryView query={useEvent(tournament.eventId)}>{(event) => <EventCard event={event} />}</QueryView>
);
