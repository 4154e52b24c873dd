import { useNavigation } from '@react-navigation/native';
import { capitalize } from '@sevenish/core/common/text';
import { StyleSheet } from 'react-native';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { changeEntrant, reinstateEntrant, withdrawEntrant } from '../../../services/tournamentService';
import { Card } from '../../common/Card';
import { SettingsRow } from '../../common/SettingsRow';
import { SwitchRow } from '../../common/SwitchRow';
import { describeWithdrawal } from '../withdrawalDialogs';
import { EntrySheet } from './EntrySheet';

/** What a captain or a host can do to an entry. */
export const EntrantActionsCard = ({ tournament, entrant }) => {
    const { format, isHost, status, timetable } = tournament;
    const { id: entrantId, hasOwnName } = entrant;
    const isWithdrawn = entrant.status === 'withdrawn';
    const navigation = useNavigation();
    const editSheet = useDisclosure();
    const change = useTournamentMutation(tournament, changeEntrant, { onSuccess: editSheet.close });
    const reinstate = useTournamentMutation(tournament, reinstateEntrant, { successMessage: 'Reinstated.' });
    const withdraw = useTournamentMutation(tournament, withdrawEntrant, {
        successMessage: 'Withdrawn.',
        onSuccess: () => navigation.goBack(),
    });

    const withdrawalQuestion = {
        title: `Withdraw ${entrant.name}?`,
        message: describeWithdrawal(tournament, entrant),
        confirmLabel: 'Withdraw',
    };
    const editableFields = [
        hasOwnName && (isHost || !format) && 'name',
        !format && isHost && entrant.status === 'entered' && 'seed',
        !format && timetable.venues.length > 1 && 'venue',
    ].filter(Boolean);
    const actions = [
        editableFields.length > 0 && {
            icon: 'create-outline',
            title: 'Edit the entry',
            description: capitalize(editableFields.join(', ')),
            onPress: editSheet.open,
        },
        isWithdrawn &&
            isHost && { icon: 'arrow-undo-outline', title: 'Reinstate', onPress: () => reinstate.mutate(entrantId) },
        !isWithdrawn &&
            status !== 'finished' && {
                icon: 'exit-outline',
                title: 'Withdraw',
                isDestructive: true,
                onPress: () => withdraw.confirmAndMutate(withdrawalQuestion, entrantId),
            },
    ].filter(Boolean);
    if (actions.length === 0) {
        return null;
    }

    return (
        <Card style={styles.card}>
            {isHost && hasOwnName ? (
                <SwitchRow
                    icon="globe-outline"
                    title="Name on public page"
                    description="Keep this off if it names an under-18."
                    value={entrant.isNamePublic}
                    disabled={change.isPending}
                    onChange={(isNamePublic) => change.mutate({ entrantId, isNamePublic })}
                />
            ) : null}
            {actions.map((action) => (
                <SettingsRow key={action.title} {...action} />
            ))}
            {editSheet.isOpen ? (
                <EntrySheet
                    title="Edit the entry"
                    submitLabel="Save"
                    tournament={tournament}
                    entrant={entrant}
                    hasName={hasOwnName}
                    isBusy={change.isPending}
                    onSubmit={(changes) => change.mutate({ entrantId, ...changes })}
                    onClose={editSheet.close}
                />
            ) : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 8 },
});
