import { useNavigation } from '@react-navigation/native';
import { acceptBondRequest, cancelBondRequest, declineBondRequest, PEOPLE_PATHS } from '../../services/peopleService';
import { useApiMutation } from '../useApiMutation';

/** Returns the mutations that answer or withdraw a request. Each takes a bond id. Accepting opens the new thread. */
export function useBondActions() {
    const navigation = useNavigation();
    return {
        accept: useApiMutation(acceptBondRequest, {
            invalidates: PEOPLE_PATHS,
            onSuccess: ({ threadId }) => navigation.navigate('Thread', { threadId }),
        }),
        decline: useApiMutation(declineBondRequest, { invalidates: PEOPLE_PATHS, successMessage: 'Request declined.' }),
        cancel: useApiMutation(cancelBondRequest, { invalidates: PEOPLE_PATHS, successMessage: 'Request cancelled.' }),
    };
}
