import { Button } from './Button';

/** Loads the next page of a useApiList `query` whose items are not in a QueryList. */
export const ShowMoreButton = ({ query, label = 'Show more' }) =>
    query.hasNextPage ? (
        <Button label={label} variant="plain" isBusy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
    ) : null;
