import { useMe } from '../../../contexts/MeContext';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { addPlayer, removePlayer } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { EntrantAvatar } from '../EntrantAvatar';

export const TeamInviteCard = ({ tournament, team }) => {
    const invite = { entrantId: team.id, userId: useMe().id };
    const accept = useTournamentMutation(tournament, addPlayer, { successMessage: `You're playing for ${team.name}.` });
    const decline = useTournamentMutation(tournament, removePlayer);
    return (
        <Card>
            <Row gap={12}>
                <EntrantAvatar entrant={team} size={48} />
                <Column gap={0} fills>
                    <AppText variant="small" color="quiet">
                        You're invited to play for
                    </AppText>
                    <AppText variant="subtitle">{team.name}</AppText>
                </Column>
            </Row>
            <Row>
                <Button label="Join the team" fills isBusy={accept.isPending} onPress={() => accept.mutate(invite)} />
                <Button
                    label="Decline"
                    variant="outlined"
                    color="quiet"
                    isBusy={decline.isPending}
                    onPress={() => decline.mutate(invite)}
                />
            </Row>
        </Card>
    );
};
