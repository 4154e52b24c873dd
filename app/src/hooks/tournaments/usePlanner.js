import { formatOptionsSchema } from '@sevenish/core/tournaments/inputSchemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { tournamentQueries } from '../../services/tournamentService';
import { useApiQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

const INITIAL_OPTIONS = formatOptionsSchema.parse({});

/** Of the customary formats that fit, the one that guarantees the most games; otherwise the quickest. */
function findRecommendedKind(formats, scoring) {
    const customaryKinds = ['knockout', 'groups', 'round_robin', scoring.preset === 'chess' && 'swiss'];
    const fittingFormats = formats.filter(
        ({ kind, plan }) => customaryKinds.includes(kind) && plan?.overrunMinutes === 0,
    );
    fittingFormats.sort((first, second) => second.plan.minGameCount - first.plan.minGameCount);
    return fittingFormats[0]?.kind ?? 'knockout';
}

/** Holds the format options, and loads the plan of every format for them. */
export function usePlanner({ eventId, scoring }) {
    const [options, setOptions] = useState(INITIAL_OPTIONS);
    const [chosenKind, setChosenKind] = useState(null);
    const plannedOptions = useDebouncedValue(options);
    const query = useApiQuery(tournamentQueries.plans(eventId, plannedOptions), {
        placeholderData: keepPreviousData,
        meta: { isPersisted: false },
    });
    const formats = query.data?.formats ?? [];
    const kind = chosenKind ?? findRecommendedKind(formats, scoring);

    const changeOptions = (changes) => {
        setChosenKind(kind);
        setOptions({ ...options, ...changes });
    };

    return { query, options, kind, chooseKind: setChosenKind, changeOptions };
}
