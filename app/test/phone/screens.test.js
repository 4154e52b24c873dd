import { screen } from '@testing-library/react-native';
import { renderApp, scenes } from '../support/renderApp';

test.each(scenes)('$name renders', async (scene) => {
    const { crashReporter } = await renderApp(scene);

    const [element] = await screen.findAllByText(scene.expectedText, { exact: false });

    expect(element).toBeTruthy();
    expect(crashReporter.reportError).not.toHaveBeenCalled();
});
