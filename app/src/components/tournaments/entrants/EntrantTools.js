import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { seedEntrants } from '../../../services/tournamentService';
import { ActionSheet } from '../../common/ActionSheet';
import { Banner } from '../../common/Banner';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Row';
import { getEntrantNoun } from '../tournamentTexts';
import { EnterAttendeesSheet } from './EnterAttendeesSheet';

/** A host's ways to add and seed entrants. */
export const EntrantTools = ({ tournament }) => {
    const { entrantKind, format, counts, hobbyName } = tournament;
    const openScreen = useOpenTournamentScreen(tournament);
    const seedingSheet = useDisclosure();
    const attendeeSheet = useDisclosure();
    const seed = useTournamentMutation(tournament, seedEntrants, { successMessage: 'Seeding changed.' });
    return (
        <Row wraps>
            <Chip
                role="button"
                icon="clipboard-outline"
                label="Paste names"
                onPress={() => openScreen('TournamentPaste')}
            />
            {!format && counts.entered >= 2 ? (
                <Chip role="button" icon="swap-vertical" label="Seeding" onPress={seedingSheet.open} />
            ) : null}
            {entrantKind === 'individual' ? (
                <Chip role="button" icon="person-add-outline" label="Add people going" onPress={attendeeSheet.open} />
            ) : null}
            <ActionSheet
                title="Seeding"
                isOpen={seedingSheet.isOpen}
                onClose={seedingSheet.close}
                actions={[
                    {
                        icon: 'stats-chart-outline',
                        title: 'By level',
                        description: `From the ${hobbyName} level in each profile`,
                        onPress: () => seed.mutate('level'),
                    },
                    {
                        icon: 'dice-outline',
                        title: 'By lot',
                        description: 'A random order',
                        onPress: () => seed.mutate('lot'),
                    },
                ]}
            >
                <Banner
                    message={`Top seeds are kept apart and get any byes. To seed by hand, tap a ${getEntrantNoun(tournament)} in the list.`}
                />
            </ActionSheet>
            <EnterAttendeesSheet tournament={tournament} isOpen={attendeeSheet.isOpen} onClose={attendeeSheet.close} />
        </Row>
    );
};
