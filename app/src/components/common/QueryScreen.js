import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** For a screen whose `children(data)` render their own frame, such as a FormScreen. It frames the loading states. */
export const QueryScreen = ({ title, query, children }) => {
    if (query.data !== undefined) {
        return children(query.data);
    }
    return (
        <Screen title={title}>
            <QueryView query={query} />
        </Screen>
    );
};
