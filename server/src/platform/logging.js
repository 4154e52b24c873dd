/** Logs hold only allow-listed fields, because URLs and database error details contain members' data. */
export const createLoggerOptions = (level, stream) => ({
    level,
    stream,
    serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
    },
});
