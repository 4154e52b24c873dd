import { HobbyTag } from '../../common/HobbyTag';
import { ScrollContent } from '../../common/ScrollContent';
import { MatchPreviewList } from '../matches/MatchPreviewList';
import { canManage } from '../tournamentRights';
import { HostGuideCard } from './HostGuideCard';
import { PlayerCards } from './PlayerCards';
import { TournamentEventCard } from './TournamentEventCard';
import { TournamentFigures } from './TournamentFigures';
import { TournamentTags } from './TournamentTags';

export const OverviewTab = ({ tournament, onChangeTab }) => {
    const { counts, canScore } = tournament;
    const showSchedule = () => onChangeTab('schedule');
    return (
        <ScrollContent>
            <TournamentTags tournament={tournament}>
                <HobbyTag hobbyName={tournament.hobbyName} />
            </TournamentTags>
            {tournament.format || tournament.isHost ? null : <TournamentEventCard tournament={tournament} />}
            <PlayerCards tournament={tournament}>
                {canManage(tournament) ? <HostGuideCard tournament={tournament} onChangeTab={onChangeTab} /> : null}
            </PlayerCards>
            {canScore && counts.reported > 0 ? (
                <MatchPreviewList tournament={tournament} title="Reported scores" filter={{ state: 'reported' }} />
            ) : null}
            <TournamentFigures tournament={tournament} />
            {counts.unplayed > 0 ? (
                <MatchPreviewList
                    tournament={tournament}
                    title="Up next"
                    filter={{ state: 'unplayed', limit: 3 }}
                    onShowAll={showSchedule}
                />
            ) : null}
            {counts.played > 0 ? (
                <MatchPreviewList
                    tournament={tournament}
                    title="Latest results"
                    filter={{ state: 'played', limit: 3 }}
                />
            ) : null}
        </ScrollContent>
    );
};
