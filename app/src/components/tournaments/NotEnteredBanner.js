import { Banner } from '../common/Banner';
import { canEnter } from './tournamentRights';

/** Spectators answer Going too, so that answer alone does not enter a member. */
export const NotEnteredBanner = ({ event, tournament }) =>
    event.myAnswer === 'going' && !event.isHost && canEnter(tournament) ? (
        <Banner icon="eye-outline" color="caution" message="You're going to watch. To play, you also need to enter." />
    ) : null;
