import { canEnter, isEditable } from '../tournamentRights';
import { EnterButton } from './EnterButton';
import { MyEntryCard } from './MyEntryCard';
import { NextMatchCard } from './NextMatchCard';
import { PodiumCard } from './PodiumCard';
import { TeamInviteCard } from './TeamInviteCard';

/** What matters most to the member: the podium or their next match, then `children`, then their invites and entry. */
export const PlayerCards = ({ tournament, children }) => (
    <>
        {tournament.podium.length > 0 ? <PodiumCard podium={tournament.podium} /> : null}
        {tournament.myNextMatch && isEditable(tournament) ? <NextMatchCard tournament={tournament} /> : null}
        {children}
        {isEditable(tournament)
            ? tournament.myInvites.map((team) => <TeamInviteCard key={team.id} tournament={tournament} team={team} />)
            : null}
        {tournament.myEntrant ? <MyEntryCard tournament={tournament} /> : null}
        {canEnter(tournament) ? <EnterButton tournament={tournament} /> : null}
    </>
);
