import { HOUR_MS } from '@quipstash/core/clock';
import { sumBy, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { listShardsChangedAfter, type VectorShard } from '../../models/embeddings';

/** About 300 MB. */
const MAX_CACHED_VECTOR_COUNT = 300_000;

const shardsByUserId = new LRUCache<string, VectorShard[]>({
  maxSize: MAX_CACHED_VECTOR_COUNT,
  sizeCalculation: (shards) => 1 + sumBy(shards, (shard) => shard.entries.length),
  ttl: HOUR_MS,
  ttlAutopurge: true,
});

/** The user's current shards. Only those that changed since this instance's last call are read. */
export async function loadVectorShards(userId: string): Promise<VectorShard[]> {
  const cachedShards = shardsByUserId.get(userId) ?? [];
  const cachedSequence = Math.max(0, ...cachedShards.map((shard) => shard.sequence));
  const changedShards = await listShardsChangedAfter(userId, cachedSequence);
  const shards = uniqBy([...changedShards, ...cachedShards], (shard) => shard.id);
  shardsByUserId.set(userId, shards);
  return shards;
}
