import { deferComponent } from '../deferComponent';

export const mapNavigation = {
    tabs: [{ name: 'Map', path: 'map', icon: 'map', component: deferComponent('MapScreen') }],
};
