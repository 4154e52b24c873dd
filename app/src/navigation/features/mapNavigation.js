import { MapScreen } from '../../screens/map/MapScreen';

export const mapNavigation = {
    tabs: [{ name: 'Map', path: 'map', icon: 'map', component: MapScreen }],
};
