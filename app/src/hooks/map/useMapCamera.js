import { fitCamera, getRevealingCamera } from '@sevenish/core/map/viewport';
import { useState } from 'react';

const createCameraState = (camera) => ({ camera, targetCamera: camera });

/**
 * Tracks the map's camera. `targetCamera` is the last one that the app requested, and `viewport` also follows
 * gestures. The camera refits when `area` changes, and pans when `focusPoint` moves out of view.
 */
export function useMapCamera({ area, focusPoint, bottomInset, size }) {
    const [{ camera, targetCamera }, setCameraState] = useState(() => createCameraState(fitCamera(area, size)));
    const viewport = { ...camera, ...size };
    const moveCamera = (nextCamera) => setCameraState(createCameraState(nextCamera));
    const resetCamera = () => moveCamera(fitCamera(area, size));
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
