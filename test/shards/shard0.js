import { runShard } from '../support/runShard.js';

await runShard({ shardIndex: 0, shardCount: 3 });
