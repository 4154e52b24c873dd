import { formatStackFrames } from '@sevenish/core/common/stackFrames';

const MAX_MESSAGE_LENGTH = 300;

// A quoted value can itself contain quotes, so everything after the first quote is matched.
const QUOTED_TEXT = /["'`].*/s;
const EMAIL_COORDINATE_OR_CODE = /\S+@\S+|\d+\.\d{3,}|\b\d{6}\b/g;

/** Removes the input values that PostgreSQL, SMTP servers and parsers repeat in their error messages. */
export const redactMessage = (message = '') =>
    message
        .slice(0, MAX_MESSAGE_LENGTH)
        .replace(QUOTED_TEXT, '[redacted]')
        .replace(EMAIL_COORDINATE_OR_CODE, '[redacted]');

const serializeError = (error) => ({
    type: error.name,
    code: error.code,
    message: redactMessage(error.message),
    table: error.table,
    column: error.column,
    constraint: error.constraint,
    stack: formatStackFrames(error),
});

/** Logs hold only allow-listed fields, because URLs and database error details contain members' data. */
export const createLoggerOptions = (level, stream) => ({
    level,
    stream,
    // The WebSocket plugin logs the URL of a refused upgrade as `path`.
    redact: ['path'],
    serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        err: serializeError,
    },
});
