import { loadDropOutDialog } from '../../components/tournaments/withdrawalDialogs';
import { deferComponent } from '../deferComponent';

const TOURNAMENT_PATH = 'events/:eventId/tournament';

export const tournamentNavigation = {
    memberRoutes: [
        { name: 'NationalTournaments', path: 'tournaments', component: deferComponent('NationalTournamentsScreen') },
        { name: 'Tournament', path: TOURNAMENT_PATH, component: deferComponent('TournamentScreen') },
        {
            name: 'TournamentSettings',
            path: `${TOURNAMENT_PATH}/settings`,
            component: deferComponent('TournamentSettingsScreen'),
        },
        {
            name: 'TournamentTimetable',
            path: `${TOURNAMENT_PATH}/timetable`,
            component: deferComponent('TimetableScreen'),
        },
        { name: 'TournamentPlanner', path: `${TOURNAMENT_PATH}/planner`, component: deferComponent('PlannerScreen') },
        { name: 'TournamentPaste', path: `${TOURNAMENT_PATH}/paste`, component: deferComponent('PasteNamesScreen') },
        {
            name: 'TournamentHistory',
            path: `${TOURNAMENT_PATH}/history`,
            component: deferComponent('TournamentHistoryScreen'),
        },
        {
            name: 'TournamentEntrant',
            path: `${TOURNAMENT_PATH}/entrants/:entrantId`,
            component: deferComponent('EntrantScreen'),
        },
        {
            name: 'TournamentMatch',
            path: `${TOURNAMENT_PATH}/matches/:matchNumber`,
            component: deferComponent('MatchScreen'),
        },
        {
            name: 'TournamentMove',
            path: `${TOURNAMENT_PATH}/matches/:matchNumber/move`,
            component: deferComponent('MoveMatchScreen'),
        },
    ],
    slots: {
        'event.top': [deferComponent('EventTournamentSection')],
        'event.threadCard': [deferComponent('ThreadTournamentLink')],
        'event.dropOutDialogs': [{ format: 'tournament', loadDialog: loadDropOutDialog }],
        'plans.top': [deferComponent('NationalTournamentsRow')],
    },
};
