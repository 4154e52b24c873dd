import { isAwaitingRefetch, QueryView } from './QueryView';
import { Screen } from './Screen';

/** A QueryView whose `children(data)` render their own frame, such as a FormScreen. It frames the loading states. */
export const QueryScreen = ({ title, query, waitsForRefetch = false, children }) => {
    const isWaiting = waitsForRefetch && isAwaitingRefetch(query);
    if (query.data !== undefined && !isWaiting) {
        return children(query.data);
    }
    return (
        <Screen title={title}>
            <QueryView query={query} waitsForRefetch={waitsForRefetch} />
        </Screen>
    );
};
