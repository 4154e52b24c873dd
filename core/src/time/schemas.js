import { z } from 'zod';

/** Returns the canonical name, so that spelling variants cannot grow the cache of formatters. */
function resolveTimeZone(timeZone, context) {
    try {
        return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
        context.addIssue({ code: 'custom', message: 'timeZone: expected an IANA name such as Europe/London.' });
        return z.NEVER;
    }
}

export const timeZoneQuerySchema = z.object({
    timeZone: z.string().max(64).transform(resolveTimeZone).default('UTC'),
});
