import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp, scenes } from '../support/renderApp';

const MAP_SIZE = { width: 390, height: 600 };
const BATH_CENTER = { latitude: 51.3751, longitude: -2.36172 };

const renderScene = (name) => renderApp(scenes.find((scene) => scene.name === name));

async function renderMapScene(name) {
    await renderScene(name);
    fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

// The test configuration has no Google Maps key, so only iOS has the native map.
if (Platform.OS === 'ios') {
    test('the radius circle is passed to the native map in metres', async () => {
        await renderMapScene('map-pins');

        expect(screen.getAllByTestId('native-circle')[0]).toHaveProp('radius', 25_000);
    });

    test('pressing a native marker opens its preview', async () => {
        await renderMapScene('map-pins');

        fireEvent.press(screen.getAllByRole('button', { name: /, .+ (group|event)$/ })[0]);

        expect(screen.getByText(/^Open (group|event)$/)).toBeOnTheScreen();
    });

    test.each(['press', 'poiClick'])("the native map's %s event sets a point field", async (eventName) => {
        await renderMapScene('groups-create');

        fireEvent(screen.getByTestId('native-map'), eventName, { nativeEvent: { coordinate: BATH_CENTER } });

        expect(await screen.findByText('Centre of Bath')).toBeOnTheScreen();
    });
} else {
    test('without a maps key the Map tab lists the results and says why', async () => {
        await renderScene('map-pins');

        expect(await screen.findByText(/built without Google Maps/)).toBeOnTheScreen();
        expect(await screen.findAllByText(/^\d+ (members?|going)$/)).not.toHaveLength(0);
        expect(screen.queryByTestId('map')).toBeNull();
    });

    test('without a maps key a tap on the schematic map sets a point field', async () => {
        await renderMapScene('groups-create');

        act(() =>
            fireGestureHandler(getByGestureTestId('map-tap'), [
                { state: State.ACTIVE, x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 },
            ]),
        );

        expect(await screen.findByText('Centre of Bristol')).toBeOnTheScreen();
        expect(screen.queryByTestId('native-map')).toBeNull();
    });
}
