/**
 * Returns an onRoute hook. Requests with the same `config.getQueueKey(request)` run one at a time in this process,
 * in arrival order. It is for writes that contend for one row lock: waiting in PostgreSQL, each would hold a pooled
 * connection, and a burst would make unrelated requests time out. The row lock still orders different processes.
 */
export function createRequestQueueHook() {
    const lastTasksByKey = new Map();

    async function enqueueTask(key, runTask) {
        const task = Promise.allSettled([lastTasksByKey.get(key)]).then(runTask);
        lastTasksByKey.set(key, task);
        try {
            return await task;
        } finally {
            if (lastTasksByKey.get(key) === task) {
                lastTasksByKey.delete(key);
            }
        }
    }

    return (route) => {
        const { handler, config } = route;
        if (config?.getQueueKey) {
            route.handler = (request, reply) => enqueueTask(config.getQueueKey(request), () => handler(request, reply));
        }
    };
}
