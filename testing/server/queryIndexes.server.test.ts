import { createTestServer, type TestServer } from './testServer';

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.closeServer());

it('reports a compound query that has no index', async () => {
  await server.collections.items.where('kind', '==', 'asset').orderBy('updated_at').get();
  expect(await server.listMissingIndexes()).toEqual([
    'COLLECTION items: kind ASCENDING, updated_at ASCENDING',
  ]);
});

it('accepts a compound query that has its index', async () => {
  await server.collections.items.where('vault_id', '==', 'id').orderBy('change_sequence').get();
  expect(await server.listMissingIndexes()).toEqual([]);
});
