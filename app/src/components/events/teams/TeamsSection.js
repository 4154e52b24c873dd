import { isOpenStatus } from '@sevenish/core/events/status';
import { useMe } from '../../../contexts/MeContext';
import { useEventMutation } from '../../../hooks/events/useEventMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useOpenProfile } from '../../../hooks/useOpenProfile';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { eventQueries, setPlayerTeam } from '../../../services/eventService';
import { FieldFrame } from '../../common/FieldFrame';
import { Section } from '../../common/Section';
import { TileGrid } from '../../common/TileGrid';
import { MatchActions } from './MatchActions';
import { PlayerRow } from './PlayerRow';
import { PlayerTeamSheet } from './PlayerTeamSheet';
import { TeamCard } from './TeamCard';

const isWinningTeam = (team, teams) =>
    team.score !== null && teams.every((other) => other === team || other.score < team.score);

export const TeamsSection = ({ event }) => {
    const me = useMe();
    const openProfile = useOpenProfile();
    const players = useApiQuery(eventQueries.players(event.id)).data?.items ?? [];
    const assignment = useEventMutation((input) => setPlayerTeam(event.id, input));
    const selection = useSelectedItem();
    const canJoin = isOpenStatus(event.status) && event.myAnswer === 'going' && event.playersChooseTeams;
    const hasResult = event.teams.some((team) => team.score !== null);

    const handlePlayerPress = (player) => {
        if (event.isHost) {
            selection.select(player);
        } else {
            openProfile(player.person.id);
        }
    };

    const renderPlayers = (teamId) =>
        players
            .filter((player) => player.teamId === teamId)
            .map((player) => (
                <PlayerRow key={player.person.id} player={player} onPress={() => handlePlayerPress(player)} />
            ));

    return (
        <Section title={hasResult ? 'Result' : 'Teams'}>
            <TileGrid>
                {event.teams.map((team) => (
                    <TeamCard
                        key={team.id}
                        team={team}
                        isOwnTeam={team.id === event.myTeamId}
                        isWinner={isWinningTeam(team, event.teams)}
                        onJoin={
                            canJoin && team.id !== event.myTeamId
                                ? () => assignment.mutate({ userId: me.id, teamId: team.id })
                                : null
                        }
                    >
                        {renderPlayers(team.id)}
                    </TeamCard>
                ))}
            </TileGrid>
            {players.some((player) => player.teamId === null) ? (
                <FieldFrame label="Not on a team yet" hint={event.isHost ? 'Tap a player to pick their team.' : null}>
                    <TileGrid>{renderPlayers(null)}</TileGrid>
                </FieldFrame>
            ) : null}
            {event.isHost ? <MatchActions event={event} hasResult={hasResult} /> : null}
            {selection.item ? (
                <PlayerTeamSheet
                    player={selection.item}
                    teams={event.teams}
                    isOpen={selection.isOpen}
                    onClose={selection.close}
                    onSelect={(teamId) => assignment.mutate({ userId: selection.item.person.id, teamId })}
                />
            ) : null}
        </Section>
    );
};
