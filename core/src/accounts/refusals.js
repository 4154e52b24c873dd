import { Refusal } from '../common/Refusal.js';
import { MIN_AGE } from './age.js';

export const accountRefusals = {
    wrongCode: () =>
        new Refusal(401, 'wrong_code', 'That code is wrong or has expired. Check it or ask for a new one.'),
    suspended: () => new Refusal(403, 'account_suspended', 'Your account is suspended.'),
    profileIncomplete: () => new Refusal(409, 'profile_incomplete', 'Finish setting up your profile first.'),
    birthDateLocked: () => new Refusal(409, 'birth_date_locked', "Your birth date can't be changed."),
    tooYoung: () => new Refusal(422, 'too_young', `You must be ${MIN_AGE} or older to use Sevenish.`),
    emailUnchanged: () => new Refusal(422, 'email_unchanged', 'That is already your address.'),
    emailTaken: () => new Refusal(409, 'email_taken', 'Another account already uses that address.'),
    mailUnavailable: () =>
        new Refusal(503, 'mail_unavailable', "We couldn't send the e-mail just now. Please try again in a minute."),
};
