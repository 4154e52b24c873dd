import { useQuery } from '@tanstack/react-query';
import { QueryView } from '../../components/common/QueryView';
import { chunkQueries } from './chunkQueries';

/** Calls `children(deferredComponents)` once their chunk has been downloaded. */
export const DeferredComponentsLoader = ({ children }) => {
    const chunkQuery = useQuery(chunkQueries.deferredComponents);
    return <QueryView query={chunkQuery}>{children}</QueryView>;
};
