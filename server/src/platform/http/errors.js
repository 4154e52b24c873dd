import { Refusal } from '@sevenish/core/common/Refusal';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { isTransientDatabaseError } from '../database/transientErrors.js';

/** Converts any error to the refusal that the client receives, and logs unexpected ones. */
export function toRefusal(error, log) {
    if (error instanceof Refusal) {
        return error;
    }
    if (error.statusCode === 413) {
        return commonRefusals.tooLarge();
    }
    if (error.statusCode === 429) {
        return commonRefusals.rateLimited();
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new Refusal(error.statusCode, 'bad_request', error.message);
    }
    if (isTransientDatabaseError(error)) {
        log.warn({ err: error }, 'Database unavailable');
        return new Refusal(503, 'unavailable', 'Sevenish is briefly unavailable. Please try again in a moment.');
    }
    log.error({ err: error }, 'Unexpected error');
    return commonRefusals.serverError();
}

export function sendError(error, request, reply) {
    const { status, code, message } = toRefusal(error, request.log);
    return reply.code(status).type('application/json').send({ code, message });
}
