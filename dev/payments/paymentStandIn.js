import { createStandInAdapter } from './standInAdapter.js';
import { PAGES_PATH, registerStandInPages } from './standInPages.js';
import { StandInProcessor } from './StandInProcessor.js';

/** Members reach the stand-in's pages at `publicUrl`, and it sends its confirmations to `serverUrl`. */
export function createPaymentStandIn({ publicUrl, serverUrl }) {
    const processor = new StandInProcessor(`${serverUrl}/payments/confirmations`);
    return {
        processor,
        paymentService: createStandInAdapter(processor, publicUrl + PAGES_PATH),
        registerRoutes: (app) => registerStandInPages(app, processor),
    };
}
