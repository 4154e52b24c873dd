import { useOpenTournamentScreen } from '../../hooks/tournaments/useOpenTournamentScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { tournamentQueries } from '../../services/tournamentService';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { QueryView } from '../common/QueryView';
import { Tag } from '../common/Tag';
import { NotEnteredBanner } from './NotEnteredBanner';
import { PlayerCards } from './overview/PlayerCards';
import { TournamentTags } from './overview/TournamentTags';
import { canManage } from './tournamentRights';
import { formatEntrantCount } from './tournamentTexts';

/** The tournament's part of its event's page. */
export const EventTournamentSection = ({ event }) => {
    const isTournament = event.format === 'tournament';
    const query = useApiQuery(tournamentQueries.tournament(event.id), { enabled: isTournament });
    const openScreen = useOpenTournamentScreen({ eventId: event.id });
    if (!isTournament) {
        return null;
    }
    return (
        <Column gap={12}>
            <AppText role="heading" aria-level={2} variant="subtitle">
                Tournament
            </AppText>
            <QueryView query={query}>
                {(tournament) => (
                    <>
                        <TournamentTags tournament={tournament}>
                            <Tag
                                icon="people"
                                label={formatEntrantCount(
                                    tournament,
                                    tournament.format ? tournament.counts.checkedIn : tournament.counts.entered,
                                )}
                            />
                        </TournamentTags>
                        <NotEnteredBanner event={event} tournament={tournament} />
                        <PlayerCards tournament={tournament} />
                        <Button
                            label={canManage(tournament) ? 'Run the tournament' : 'Open the tournament'}
                            icon="trophy-outline"
                            variant={canManage(tournament) ? 'solid' : 'tinted'}
                            onPress={() => openScreen('Tournament')}
                        />
                    </>
                )}
            </QueryView>
        </Column>
    );
};
