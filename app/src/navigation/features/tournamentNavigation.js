import { EventTournamentSection } from '../../components/tournaments/EventTournamentSection';
import { NationalTournamentsRow } from '../../components/tournaments/NationalTournamentsRow';
import { EntrantScreen } from '../../screens/tournaments/EntrantScreen';
import { MatchScreen } from '../../screens/tournaments/MatchScreen';
import { MoveMatchScreen } from '../../screens/tournaments/MoveMatchScreen';
import { NationalTournamentsScreen } from '../../screens/tournaments/NationalTournamentsScreen';
import { PasteNamesScreen } from '../../screens/tournaments/PasteNamesScreen';
import { PlannerScreen } from '../../screens/tournaments/PlannerScreen';
import { TimetableScreen } from '../../screens/tournaments/TimetableScreen';
import { TournamentHistoryScreen } from '../../screens/tournaments/TournamentHistoryScreen';
import { TournamentScreen } from '../../screens/tournaments/TournamentScreen';
import { TournamentSettingsScreen } from '../../screens/tournaments/TournamentSettingsScreen';

const TOURNAMENT_PATH = 'events/:eventId/tournament';

export const tournamentNavigation = {
    memberRoutes: [
        { name: 'NationalTournaments', path: 'tournaments', component: NationalTournamentsScreen },
        { name: 'Tournament', path: TOURNAMENT_PATH, component: TournamentScreen },
        { name: 'TournamentSettings', path: `${TOURNAMENT_PATH}/settings`, component: TournamentSettingsScreen },
        { name: 'TournamentTimetable', path: `${TOURNAMENT_PATH}/timetable`, component: TimetableScreen },
        { name: 'TournamentPlanner', path: `${TOURNAMENT_PATH}/planner`, component: PlannerScreen },
        { name: 'TournamentPaste', path: `${TOURNAMENT_PATH}/paste`, component: PasteNamesScreen },
        { name: 'TournamentHistory', path: `${TOURNAMENT_PATH}/history`, component: TournamentHistoryScreen },
        { name: 'TournamentEntrant', path: `${TOURNAMENT_PATH}/entrants/:entrantId`, component: EntrantScreen },
        { name: 'TournamentMatch', path: `${TOURNAMENT_PATH}/matches/:matchNumber`, component: MatchScreen },
        { name: 'TournamentMove', path: `${TOURNAMENT_PATH}/matches/:matchNumber/move`, component: MoveMatchScreen },
    ],
    slots: {
        'event.top': [EventTournamentSection],
        'plans.top': [NationalTournamentsRow],
    },
};
