import { Refusal } from './Refusal.js';

export const commonRefusals = {
    signedOut: () => new Refusal(401, 'signed_out', 'Please sign in again.'),
    forbidden: (message = "You can't do that here.") => new Refusal(403, 'forbidden', message),
    notFound: (message = "We couldn't find that. It may have been removed.") => new Refusal(404, 'not_found', message),
    tooLarge: () => new Refusal(413, 'too_large', 'That is too large to send.'),
    invalidCursor: () => commonRefusals.invalidInput('cursor: expected a nextCursor value from this list.'),
    invalidInput: (message) => new Refusal(422, 'invalid_input', message),
    idempotencyKeyReused: () =>
        new Refusal(422, 'idempotency_key_reused', 'This Idempotency-Key was used for a different request.'),
    rateLimited: (message = 'Too many tries. Please wait a little and try again.') =>
        new Refusal(429, 'rate_limited', message),
    serverError: () => new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.'),
};
