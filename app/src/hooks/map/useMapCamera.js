import { fitUnobstructedCamera } from '@sevenish/core/map/unobstructedCamera';
import { getRevealingCamera } from '@sevenish/core/map/viewport';
import { useState } from 'react';

const createCameraState = (camera) => ({ camera, targetCamera: camera });

/**
 * Tracks the map's camera. `targetCamera` is the last one that the app requested, and `viewport` also follows
 * gestures. The camera refits when `area` changes, and pans when `focusPoint` moves out of view.
 * A fit keeps `markers` out of `coveredBounds`.
 */
export function useMapCamera({ area, markers, coveredBounds, focusPoint, bottomInset, size }) {
    const fitArea = () => fitUnobstructedCamera(area, size, { markers, coveredBounds });
    const [{ camera, targetCamera }, setCameraState] = useState(() => createCameraState(fitArea()));
    const viewport = { ...camera, ...size };
    const moveCamera = (nextCamera) => setCameraState(createCameraState(nextCamera));
    const resetCamera = () => moveCamera(fitArea());
    const recordCamera = (nextCamera) => setCameraState((state) => ({ ...state, camera: nextCamera }));

    const keys = { area: JSON.stringify(area), focus: JSON.stringify(focusPoint) };
    const [previousKeys, setPreviousKeys] = useState(keys);
    if (keys.area !== previousKeys.area) {
        setPreviousKeys(keys);
        resetCamera();
    } else if (keys.focus !== previousKeys.focus) {
        setPreviousKeys(keys);
        const revealingCamera = focusPoint && getRevealingCamera(viewport, focusPoint, bottomInset);
        if (revealingCamera) {
            moveCamera(revealingCamera);
        }
    }

    return { viewport, targetCamera, moveCamera, resetCamera, recordCamera };
}
