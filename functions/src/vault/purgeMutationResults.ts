import { DAY_MS } from '../../../src/domain/primitives';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';

/** A device that lost a reply may stay offline this long and still repeat its request safely. */
const RESULT_RETENTION_DAYS = 365;

export async function purgeMutationResults({
  firestore,
  getTime,
}: ServerDependencies): Promise<void> {
  const cutoff = getTime() - RESULT_RETENTION_DAYS * DAY_MS;
  const query = getCollections(firestore).mutationResults.where('created_at', '<=', cutoff);
  const { docs } = await query.select().get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(snapshot => writer.delete(snapshot.ref)), writer.close()]);
}
