import { useState } from 'react';
import { useEvent } from '../../../hooks/events/useEvent';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { invitePlayers } from '../../../services/tournamentService';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { EventPeoplePicker } from '../../events/EventPeoplePicker';

export const InvitePlayersSheet = ({ tournament, entrant, isOpen, onClose }) => {
    const groupId = useEvent(tournament.eventId).data?.groupId ?? null;
    const [userIds, setUserIds] = useState([]);
    const invite = useTournamentMutation(tournament, invitePlayers, {
        successMessage: 'Invites sent.',
        onSuccess() {
            setUserIds([]);
            onClose();
        },
    });
    return (
        <Sheet
            title="Invite players"
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button
                    label="Send invites"
                    icon="send"
                    disabled={userIds.length === 0}
                    isBusy={invite.isPending}
                    onPress={() => invite.mutate({ entrantId: entrant.id, userIds })}
                />
            }
        >
            <EventPeoplePicker
                groupId={groupId}
                value={userIds}
                onChange={setUserIds}
                excludedIds={[...entrant.players, ...entrant.invitees].map((person) => person.id)}
                hint="Anyone else can answer Going and ask a host to place them in your team."
            />
        </Sheet>
    );
};
