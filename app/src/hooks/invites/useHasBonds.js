import { peopleQueries } from '../../services/peopleService';
import { useApiList } from '../useApiList';

/** Returns false once the member is known to have no bonds. It shares its request with BondPicker. */
export const useHasBonds = () => useApiList(peopleQueries.bonds('')).data?.items.length !== 0;
