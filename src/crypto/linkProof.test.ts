import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { importSymmetricKey, KEY_LENGTH } from './aead';
import { createLinkProof, type DocumentLinks, verifyLinkProof } from './linkProof';

const crypto = createWebCryptoProvider();
const links: DocumentLinks = { id: 'document-1', version: 2, item_ids: ['item-1'] };

function createKey() {
  return importSymmetricKey<'owner_data'>(crypto, crypto.getRandomBytes(KEY_LENGTH));
}

it('accepts the links that the owner wrote', async () => {
  const key = await createKey();
  const link_proof = await createLinkProof(crypto, key, links);

  expect(await verifyLinkProof(crypto, key, { ...links, link_proof })).toBe(true);
});

it.each<[string, Partial<DocumentLinks>]>([
  ['an added item', { item_ids: ['item-1', 'item-2'] }],
  ['another version', { version: 3 }],
  ['another document', { id: 'document-2' }],
])('rejects a proof for %s', async (_case, changes) => {
  const key = await createKey();
  const link_proof = await createLinkProof(crypto, key, links);

  expect(await verifyLinkProof(crypto, key, { ...links, ...changes, link_proof })).toBe(false);
});

it('rejects a proof that another account created', async () => {
  const link_proof = await createLinkProof(crypto, await createKey(), links);

  expect(await verifyLinkProof(crypto, await createKey(), { ...links, link_proof })).toBe(false);
});
