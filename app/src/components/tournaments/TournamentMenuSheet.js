import { useNavigation } from '@react-navigation/native';
import { useOpenTournamentScreen } from '../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { closeResults, reopenResults, undoDraw } from '../../services/tournamentService';
import { ActionSheet } from '../common/ActionSheet';
import { PublicPageSheet } from './PublicPageSheet';
import { ScorersSheet } from './ScorersSheet';
import { canManage } from './tournamentRights';

const UNDO_QUESTION = {
    title: 'Undo the draw?',
    message: 'The matches and their times are removed. The entries stay.',
    confirmLabel: 'Undo the draw',
};

const EARLY_CLOSE_QUESTION = {
    title: 'Close the results?',
    message: 'There is no champion yet. Nobody can enter a score until you reopen them.',
    confirmLabel: 'Close the results',
};

export const TournamentMenuSheet = ({ tournament, isOpen, onClose }) => {
    const { eventId, format, counts, status, isHost, isClosed, publicUrl } = tournament;
    const navigation = useNavigation();
    const openScreen = useOpenTournamentScreen(tournament);
    const scorersSheet = useDisclosure();
    const publicPageSheet = useDisclosure();
    const undo = useTournamentMutation(tournament, undoDraw);
    const close = useTournamentMutation(tournament, closeResults, { successMessage: 'Results closed.' });
    const reopen = useTournamentMutation(tournament, reopenResults, { successMessage: 'Results reopened.' });

    const hostActions = [
        { icon: 'options-outline', title: 'Entries and scoring', onPress: () => openScreen('TournamentSettings') },
        { icon: 'calendar-outline', title: 'Venues and hours', onPress: () => openScreen('TournamentTimetable') },
        !format && {
            icon: 'git-network-outline',
            title: 'Compare formats',
            onPress: () => openScreen('TournamentPlanner'),
        },
        {
            icon: 'create-outline',
            title: 'Scorers',
            description: 'People who can enter any result',
            onPress: scorersSheet.open,
        },
        format && {
            icon: 'lock-closed-outline',
            title: 'Close the results',
            onPress: () => close.confirmAndMutate(status === 'finished' ? null : EARLY_CLOSE_QUESTION),
        },
        format &&
            counts.played === 0 && {
                icon: 'arrow-undo-outline',
                title: 'Undo the draw',
                isDestructive: true,
                onPress: () => undo.confirmAndMutate(UNDO_QUESTION),
            },
    ];
    const actions = [
        {
            icon: 'location-outline',
            title: 'Event details',
            onPress: () => navigation.navigate('Event', { eventId }, { pop: true }),
        },
        { icon: 'time-outline', title: 'History', onPress: () => openScreen('TournamentHistory') },
        (isHost || publicUrl) && { icon: 'globe-outline', title: 'Public results page', onPress: publicPageSheet.open },
        isHost &&
            isClosed && { icon: 'lock-open-outline', title: 'Reopen the results', onPress: () => reopen.mutate() },
        ...(canManage(tournament) ? hostActions : []),
    ];

    return (
        <>
            <ActionSheet title="Tournament" actions={actions} isOpen={isOpen} onClose={onClose} />
            <ScorersSheet tournament={tournament} isOpen={scorersSheet.isOpen} onClose={scorersSheet.close} />
            <PublicPageSheet tournament={tournament} isOpen={publicPageSheet.isOpen} onClose={publicPageSheet.close} />
        </>
    );
};
