import { documentTarget } from './documentTarget.js';
import { eventTarget } from './eventTarget.js';
import { groupTarget } from './groupTarget.js';
import { messageTarget } from './messageTarget.js';
import { userTarget } from './userTarget.js';

/**
 * Each kind of report target implements:
 * - `loadTarget(context, reporter, targetId)` returns `{ record, subjectId, person, title, excerpt?, groupId? }`, or
 *   throws a 404 refusal if the reporter has no relation to the target. `person` is the subject as the reporter
 *   may see them, or null.
 * - `collectEvidence(tx, record, reporter)` returns the entries for saveEvidence.
 * - `findContent(context, targetId)` returns the argument for removeContent, or undefined if the target is gone.
 * - `removeContent(tx, content)` removes it for every member.
 */
export const targetHandlers = {
    user: userTarget,
    message: messageTarget,
    group: groupTarget,
    event: eventTarget,
    document: documentTarget,
};
