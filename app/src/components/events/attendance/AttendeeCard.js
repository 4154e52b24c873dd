import { StyleSheet } from 'react-native';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { PersonRow } from '../../common/PersonRow';
import { Row } from '../../common/Row';
import { joinNames } from '../eventDisplay';

function describeAttendee({ isHost, guestNames, teamId }, teams) {
    const facts = [
        isHost && 'Host',
        teams.find((team) => team.id === teamId)?.name,
        guestNames.length > 0 && `Bringing ${joinNames(guestNames)}`,
    ];
    return facts.filter(Boolean).join(' · ');
}

/** `onToggleCheckIn` and `onOpenMenu` are absent where the viewer may not use them. */
export const AttendeeCard = ({ attendee, teams, onToggleCheckIn, onOpenMenu }) => {
    const { person, isCheckedIn } = attendee;
    return (
        <Card style={styles.card}>
            <PersonRow person={person} avatarSize={40} subtitle={describeAttendee(attendee, teams)}>
                <Row gap={0}>
                    {onOpenMenu ? (
                        <IconButton
                            label={`Manage ${person.displayName}`}
                            icon="ellipsis-vertical"
                            color="quiet"
                            onPress={onOpenMenu}
                        />
                    ) : null}
                    {onToggleCheckIn ? (
                        <IconButton
                            role="checkbox"
                            aria-checked={isCheckedIn}
                            label={`Check in ${person.displayName}`}
                            icon={isCheckedIn ? 'checkbox' : 'square-outline'}
                            variant="tinted"
                            color={isCheckedIn ? 'good' : 'quiet'}
                            onPress={onToggleCheckIn}
                        />
                    ) : null}
                </Row>
            </PersonRow>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 12 },
});
