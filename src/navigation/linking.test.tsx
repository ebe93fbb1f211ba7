import { linking } from './linking';

const ID = '00000000-0000-4000-8000-000000000001';

function listRouteNames(path: string): string[] | undefined {
  return linking.getStateFromPath?.(path, linking.config)?.routes.map(route => route.name);
}

it('opens a record above the tabs', () => {
  expect(listRouteNames(`/records/${ID}/${ID}`)).toEqual(['Tabs', 'ItemDetail']);
});

it('opens Vault Home with a category filter', () => {
  expect(listRouteNames('/?categoryId=bank_account')).toEqual(['Tabs']);
});

it.each([`/records/constructor/${ID}`, '/family/share-editor?itemId=x'])(
  'ignores the malformed id in %s',
  path => {
    expect(listRouteNames(path)).toBeUndefined();
  },
);

it('gives the tab beneath a screen an absolute path, for the URL after going back', () => {
  const state = linking.getStateFromPath?.(`/family/shares/${ID}`, linking.config);

  expect(state?.routes[0]?.state?.routes).toMatchObject([{ name: 'Family', path: '/family' }]);
});
