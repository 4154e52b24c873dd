import { peopleQueries } from '../../services/peopleService';
import { PersonPicker } from './PersonPicker';

/** A PersonPicker of the member's bonds. */
export const BondPicker = (props) => (
    <PersonPicker
        getRequest={peopleQueries.bonds}
        noun="bond"
        emptyMessage="No bonds to choose from. Find people in Discover."
        {...props}
    />
);
