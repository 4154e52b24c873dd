import { useState } from 'react';
import { useMe } from '../../../contexts/MeContext';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { addPlayer } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { PersonRow } from '../../common/PersonRow';
import { canManageEntrant, isEditable } from '../tournamentRights';
import { FreePlayersSheet } from './FreePlayersSheet';
import { InvitePlayersSheet } from './InvitePlayersSheet';
import { PlayerMenuSheet } from './PlayerMenuSheet';

export const TeamPlayersCard = ({ tournament, entrant }) => {
    const { id: entrantId, players, invitees, playerCount, captainId } = entrant;
    const me = useMe();
    const [selectedPerson, setSelectedPerson] = useState(null);
    const inviteSheet = useDisclosure();
    const placeSheet = useDisclosure();
    const place = useTournamentMutation(tournament, addPlayer);
    const isRosterOpen = isEditable(tournament) && tournament.status !== 'finished' && entrant.status !== 'withdrawn';
    const isManaged = isRosterOpen && canManageEntrant(tournament, entrant);
    const canAdd = isManaged && playerCount < tournament.maxTeamSize;

    const renderPerson = (person, subtitle) => (
        <PersonRow key={person.id} person={person} subtitle={subtitle}>
            {isManaged || (isRosterOpen && person.id === me.id) ? (
                <IconButton
                    icon="ellipsis-horizontal"
                    color="quiet"
                    label={`Options for ${person.displayName}`}
                    onPress={() => setSelectedPerson(person)}
                />
            ) : null}
        </PersonRow>
    );

    return (
        <Card>
            <AppText role="heading" aria-level={2} variant="subtitle">
                Players ({playerCount})
            </AppText>
            {playerCount + invitees.length === 0 ? (
                <AppText variant="small" color="quiet">
                    This team has no players in the app.
                </AppText>
            ) : null}
            {players.map((player) => renderPerson(player, player.id === captainId ? 'Captain' : null))}
            {invitees.map((invitee) => renderPerson(invitee, 'Invited'))}
            {canAdd ? (
                <Button
                    label="Invite players"
                    icon="person-add-outline"
                    variant={tournament.isHost ? 'tinted' : 'solid'}
                    onPress={inviteSheet.open}
                />
            ) : null}
            {canAdd && tournament.isHost ? (
                <Button label="Place players without a team" variant="plain" isCompact onPress={placeSheet.open} />
            ) : null}

            <InvitePlayersSheet
                tournament={tournament}
                entrant={entrant}
                isOpen={inviteSheet.isOpen}
                onClose={inviteSheet.close}
            />
            <FreePlayersSheet
                title="Players without a team"
                tournament={tournament}
                isOpen={placeSheet.isOpen}
                onClose={placeSheet.close}
                isBusy={place.isPending}
                onAdd={(userId) => place.mutate({ entrantId, userId })}
            />
            <PlayerMenuSheet
                tournament={tournament}
                entrant={entrant}
                person={selectedPerson}
                onClose={() => setSelectedPerson(null)}
            />
        </Card>
    );
};
