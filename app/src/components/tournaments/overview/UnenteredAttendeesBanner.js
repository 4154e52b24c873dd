import { formatCount } from '@sevenish/core/common/text';
import { useMe } from '../../../contexts/MeContext';
import { useApiList } from '../../../hooks/useApiList';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { tournamentQueries } from '../../../services/tournamentService';
import { Banner } from '../../common/Banner';
import { EnterAttendeesSheet } from '../entrants/EnterAttendeesSheet';

const UNENTERED_PARAMS = { query: '', withoutTeam: true };

/** Warns a host of attendees whom the draw would leave out. */
export const UnenteredAttendeesBanner = ({ tournament }) => {
    const me = useMe();
    const sheet = useDisclosure();
    const query = useApiList(tournamentQueries.attendees(tournament.eventId, UNENTERED_PARAMS));
    const personCount = query.data?.items.filter((person) => person.id !== me.id).length;
    const subject = query.hasNextPage ? 'Many people are' : formatCount(personCount ?? 0, 'person is', 'people are');
    return (
        <>
            {personCount > 0 ? (
                <Banner
                    icon="people-outline"
                    color="caution"
                    message={`${subject} going, but not entered`}
                    action={{ label: 'Review', onPress: sheet.open }}
                />
            ) : null}
            <EnterAttendeesSheet tournament={tournament} isOpen={sheet.isOpen} onClose={sheet.close} />
        </>
    );
};
