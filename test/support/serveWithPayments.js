import { createStandInAdapter } from '@sevenish/dev/payments/standInAdapter';
import { StandInProcessor } from '@sevenish/dev/payments/StandInProcessor';
import { runServer } from '@sevenish/server/runServer';

// An operator's entry point: the production server with a payment adapter. All processes share the signing key.

const { PUBLIC_URL, SECRET_KEY } = process.env;
const processor = new StandInProcessor(`${PUBLIC_URL}/payments/confirmations`, SECRET_KEY);

await runServer({ paymentService: createStandInAdapter(processor, PUBLIC_URL) });
