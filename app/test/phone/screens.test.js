import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, scenes } from '../support/renderApp';
import { replaySteps } from '../support/replaySteps';

test.each(scenes)('$name renders', async (scene) => {
    const { crashReporter } = await renderApp(scene);

    const [element] = await screen.findAllByText(scene.expectedText, { exact: false });
    await replaySteps(scene.steps);
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    expect(element).toBeTruthy();
    expect(crashReporter.reportError).not.toHaveBeenCalled();
});
