import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { enterTournament } from '../../../services/tournamentService';
import { Button } from '../../common/Button';
import { EntrySheet } from '../entrants/EntrySheet';

export const EnterButton = ({ tournament }) => {
    const { entrantKind, timetable, counts, maxEntrants, isHost, myInvites } = tournament;
    const isTeam = entrantKind === 'team';
    const openScreen = useOpenTournamentScreen(tournament);
    const sheet = useDisclosure();
    const enter = useTournamentMutation(tournament, enterTournament, {
        onSuccess(entrant) {
            sheet.close();
            if (isTeam) {
                openScreen('TournamentEntrant', { entrantId: entrant.id });
            }
        },
    });
    const title = isTeam ? 'Enter a team' : 'Enter the tournament';
    const isFull = counts.entered >= maxEntrants;
    const needsForm = isTeam || timetable.venues.length > 1;
    return (
        <>
            <Button
                label={isFull ? 'Join the entry waitlist' : title}
                icon="enter-outline"
                variant={isHost || myInvites.length > 0 ? 'tinted' : 'solid'}
                isBusy={enter.isPending}
                onPress={needsForm ? sheet.open : () => enter.mutate({})}
            />
            {sheet.isOpen ? (
                <EntrySheet
                    title={title}
                    submitLabel="Enter"
                    tournament={tournament}
                    hasName={isTeam}
                    isBusy={enter.isPending}
                    onSubmit={(entry) => enter.mutate(entry)}
                    onClose={sheet.close}
                />
            ) : null}
        </>
    );
};
