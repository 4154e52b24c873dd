import { PEOPLE_PATHS, unblockMember } from '../../services/peopleService';
import { useApiMutation } from '../useApiMutation';

/** Returns a mutation that takes the blocked member's id. */
export const useUnblock = () =>
    useApiMutation(unblockMember, { invalidates: PEOPLE_PATHS, successMessage: 'Unblocked.' });
