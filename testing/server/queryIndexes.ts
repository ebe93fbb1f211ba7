import type { LocalEnvironment } from '../../dev/localEnvironment';
import indexConfig from '../../firestore.indexes.json';

type IndexDefinition = (typeof indexConfig.indexes)[number];

interface IndexUsage {
  reports?: { index: Omit<IndexDefinition, 'collectionGroup'> & { name: string } }[];
}

function formatIndex({ collectionGroup, queryScope, fields }: IndexDefinition): string {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collectionGroup}: ${fieldNames.join(', ')}`;
}

/**
 * The composite indexes of the project's queries so far that `firestore.indexes.json` lacks. The
 * emulator runs a query without its index, which production refuses, but it reports each one.
 */
export async function listMissingIndexes(
  { host, ports }: LocalEnvironment,
  projectId: string,
): Promise<string[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of ${project} failed with status ${response.status}`);
  }
  const { reports = [] } = (await response.json()) as IndexUsage;
  const declaredIndexes = indexConfig.indexes.map(formatIndex);
  return reports
    .map(({ index }) => {
      // `name` ends in `collectionGroups/<collectionGroup>/indexes/_`.
      const collectionGroup = index.name.split('/').at(-3) ?? '';
      return formatIndex({ ...index, collectionGroup });
    })
    .filter(index => !declaredIndexes.includes(index));
}
