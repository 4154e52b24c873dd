import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../../contexts/MeContext';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { changeEntrant, removePlayer } from '../../../services/tournamentService';
import { ActionSheet } from '../../common/ActionSheet';
import { canManageEntrant } from '../tournamentRights';

/** The actions for `person`, a player or an invitee of a team. It is closed while `person` is null. */
export const PlayerMenuSheet = ({ tournament, entrant, person, onClose }) => {
    const me = useMe();
    const navigation = useNavigation();
    const change = useTournamentMutation(tournament, changeEntrant, { successMessage: 'Captain changed.' });
    const remove = useTournamentMutation(tournament, removePlayer, {
        onSuccess(_, { userId }) {
            if (userId === me.id) {
                navigation.goBack();
            }
        },
    });
    if (!person) {
        return null;
    }

    const target = { entrantId: entrant.id, userId: person.id };
    const removalLabel = person.id === me.id ? 'Leave the team' : 'Remove from the team';
    const removalQuestion = {
        title: `${removalLabel}?`,
        message:
            entrant.playerCount === 1 && !tournament.format
                ? 'A team that a captain entered is withdrawn when its last player leaves.'
                : 'The answer to the event stays Going.',
        confirmLabel: removalLabel,
    };
    const playerActions = [
        canManageEntrant(tournament, entrant) &&
            person.id !== entrant.captainId && {
                icon: 'ribbon-outline',
                title: 'Make captain',
                onPress: () => change.mutate({ entrantId: entrant.id, captainId: person.id }),
            },
        {
            icon: 'person-remove-outline',
            title: removalLabel,
            isDestructive: true,
            onPress: () => remove.confirmAndMutate(removalQuestion, target),
        },
    ];
    const inviteeActions = [
        { icon: 'close-circle-outline', title: 'Cancel the invite', onPress: () => remove.mutate(target) },
    ];
    const isInvitee = entrant.invitees.some((invitee) => invitee.id === person.id);
    return (
        <ActionSheet
            title={person.displayName}
            actions={isInvitee ? inviteeActions : playerActions}
            isOpen
            onClose={onClose}
        />
    );
};
