import { DiscoverScreen } from '../../screens/people/DiscoverScreen';
import { deferComponent } from '../deferComponent';

export const peopleNavigation = {
    tabs: [{ name: 'Discover', path: 'discover', icon: 'compass', component: DiscoverScreen }],
    memberRoutes: [
        { name: 'Member', path: 'members/:userId', component: deferComponent('MemberScreen') },
        { name: 'BondRequests', path: 'bonds', component: deferComponent('BondRequestsScreen') },
    ],
};
