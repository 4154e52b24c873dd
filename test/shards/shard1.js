import { runShard } from '../support/runShard.js';

await runShard({ shardIndex: 1, shardCount: 3 });
