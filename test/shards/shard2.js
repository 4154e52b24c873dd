import { runShard } from '../support/runShard.js';

await runShard({ shardIndex: 2, shardCount: 3 });
