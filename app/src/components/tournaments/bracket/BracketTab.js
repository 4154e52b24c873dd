import { computeBracketLayout, listBracketRounds } from '@sevenish/core/tournaments/bracketLayout';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { tournamentQueries } from '../../../services/tournamentService';
import { EmptyState } from '../../common/EmptyState';
import { QueryView } from '../../common/QueryView';
import { Tabs } from '../../common/Tabs';
import { BracketCanvas } from './BracketCanvas';

// In a taller bracket, the late rounds are too far apart to read together.
const LATE_ROUND_COUNT = 4;

function listViews(matches) {
    const losersMatches = matches.filter((match) => match.stage === 'losers');
    const mainMatches = matches.filter((match) => match.stage !== 'losers');
    const hasLosers = losersMatches.length > 0;
    const isTall = listBracketRounds(mainMatches).length > LATE_ROUND_COUNT + (hasLosers ? 1 : 0);
    return [
        { value: 'main', label: hasLosers ? 'Winners' : 'All rounds', matches: mainMatches },
        hasLosers && { value: 'losers', label: 'Losers', matches: losersMatches },
        isTall && { value: 'late', label: 'Last rounds', matches: mainMatches, maxRoundCount: LATE_ROUND_COUNT },
    ].filter(Boolean);
}

export const BracketTab = ({ tournament }) => {
    const query = useApiQuery(tournamentQueries.bracket(tournament.eventId));
    const [viewName, setViewName] = useState('main');

    const renderBracket = ({ items }) => {
        if (items.length === 0) {
            return (
                <EmptyState
                    icon="git-network-outline"
                    title="No bracket yet"
                    message="It appears once the draw is made."
                />
            );
        }
        const views = listViews(items);
        const view = views.find(({ value }) => value === viewName) ?? views[0];
        return (
            <>
                {views.length > 1 ? <Tabs tabs={views} value={view.value} onChange={setViewName} /> : null}
                <BracketCanvas
                    key={view.value}
                    tournament={tournament}
                    layout={computeBracketLayout(view.matches, view.maxRoundCount)}
                />
            </>
        );
    };

    return <QueryView query={query}>{renderBracket}</QueryView>;
};
