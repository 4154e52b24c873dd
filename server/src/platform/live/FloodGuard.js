import { SECOND_MS } from '@sevenish/core/common/durations';

export const MAX_PENDING_FRAME_COUNT = 1000;
export const MAX_FRAMES_PER_WINDOW = 1000;

const WINDOW_MS = 10 * SECOND_MS;

/**
 * Limits one socket's unanswered frames, and its frames per window. A pipelined frame that succeeds, such as a
 * stored message, is exempt from the second limit, because waiting for acks already paces its sender.
 */
export class FloodGuard {
    #pendingCount = 0;
    #windowEndMs = 0;
    #windowFrameCount = 0;

    get isExceeded() {
        const isWindowFull = this.#windowFrameCount >= MAX_FRAMES_PER_WINDOW && performance.now() < this.#windowEndMs;
        return isWindowFull || this.#pendingCount >= MAX_PENDING_FRAME_COUNT;
    }

    startFrame() {
        this.#pendingCount += 1;
    }

    finishFrame({ isExempt }) {
        this.#pendingCount -= 1;
        if (isExempt) {
            return;
        }
        if (performance.now() >= this.#windowEndMs) {
            this.#windowEndMs = performance.now() + WINDOW_MS;
            this.#windowFrameCount = 0;
        }
        this.#windowFrameCount += 1;
    }
}
