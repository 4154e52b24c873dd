import { BondRequestsScreen } from '../../screens/people/BondRequestsScreen';
import { DiscoverScreen } from '../../screens/people/DiscoverScreen';
import { MemberScreen } from '../../screens/people/MemberScreen';

export const peopleNavigation = {
    tabs: [{ name: 'Discover', path: 'discover', icon: 'compass', component: DiscoverScreen }],
    memberRoutes: [
        { name: 'Member', path: 'members/:userId', component: MemberScreen },
        { name: 'BondRequests', path: 'bonds', component: BondRequestsScreen },
    ],
};
