import { useChatEngine } from '../../contexts/ChatContext';
import { useStoreValue } from './useStoreValue';

/** Returns all the member's threads, as a query that QueryList accepts. */
export function useThreads() {
    const engine = useChatEngine();
    const { threads, error } = useStoreValue(engine.threadList);
    return { data: threads ? { items: threads } : undefined, error, refetch: () => engine.catchUp() };
}
