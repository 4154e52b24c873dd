import { formatOrdinal } from '@sevenish/core/tournaments/labels';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { changeEntrant } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';
import { EntrantAvatar } from '../EntrantAvatar';
import { isEditable } from '../tournamentRights';

function describeEntry({ myEntrant, format, status, acceptsEntries }) {
    if (myEntrant.status === 'withdrawn') {
        return 'Withdrawn';
    }
    if (myEntrant.status === 'waiting') {
        return `${formatOrdinal(myEntrant.waitlistPosition)} on the waitlist`;
    }
    if (status === 'check_in' && !myEntrant.isCheckedIn) {
        return myEntrant.isCaptain ? 'Check in now to be in the draw.' : 'Waiting for your captain to check in.';
    }
    if (!format) {
        return myEntrant.isCheckedIn ? 'Checked in. The draw is next.' : 'Entered. Check-in comes before the draw.';
    }
    if (myEntrant.isCheckedIn) {
        return 'See all your matches';
    }
    return acceptsEntries ? 'Ask a host to check you in for the next round.' : 'Not checked in, so not in the draw';
}

export const MyEntryCard = ({ tournament }) => {
    const { myEntrant: entrant, status } = tournament;
    const openScreen = useOpenTournamentScreen(tournament);
    const checkIn = useTournamentMutation(tournament, changeEntrant, { successMessage: "You're checked in." });
    const canCheckIn =
        status === 'check_in' &&
        isEditable(tournament) &&
        entrant.isCaptain &&
        entrant.status === 'entered' &&
        !entrant.isCheckedIn;
    return (
        <Card>
            <Touchable onPress={() => openScreen('TournamentEntrant', { entrantId: entrant.id })}>
                <Row gap={12}>
                    <EntrantAvatar entrant={entrant} size={48} />
                    <Column gap={0} fills>
                        <AppText isBold numberOfLines={2}>
                            {entrant.name}
                        </AppText>
                        <AppText variant="small" color="quiet">
                            {describeEntry(tournament)}
                        </AppText>
                    </Column>
                    <Icon name="chevron-forward" color="quiet" />
                </Row>
            </Touchable>
            {canCheckIn ? (
                <Button
                    label="Check in"
                    icon="hand-left-outline"
                    isBusy={checkIn.isPending}
                    onPress={() => checkIn.mutate({ entrantId: entrant.id, isCheckedIn: true })}
                />
            ) : null}
        </Card>
    );
};
