import { CommonActions } from '@react-navigation/native';

import { createSplitStackRouter } from './splitStackRouter';

const routeNames = ['Tabs', 'ItemDetail', 'ItemEditor'];

/** Returns the routes after navigating to `name` while an item's detail is open. */
function navigateWithOpenDetail(name: string, source: string) {
  const router = createSplitStackRouter({});
  const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
  const routes = [
    { key: 'tabs', name: 'Tabs' },
    { key: 'detail', name: 'ItemDetail' },
  ];
  const state = router.getRehydratedState({ routes }, options);
  return router.getStateForAction(state, { ...CommonActions.navigate(name), source }, options)
    ?.routes;
}

describe('split stack router', () => {
  it('replaces the open detail when a list opens another screen', () => {
    const routes = navigateWithOpenDetail('ItemEditor', 'vault-tab');

    expect(routes?.map(route => route.name)).toEqual(['Tabs', 'ItemEditor']);
  });

  it('mounts a new detail for another row, so that nothing revealed carries over', () => {
    const routes = navigateWithOpenDetail('ItemDetail', 'vault-tab');

    expect(routes?.map(route => route.key)).not.toContain('detail');
  });

  it('stacks a screen that the detail opens', () => {
    const routes = navigateWithOpenDetail('ItemEditor', 'detail');

    expect(routes?.map(route => route.name)).toEqual(routeNames);
  });

  it('returns to the existing tabs instead of adding a second set', () => {
    const routes = navigateWithOpenDetail('Tabs', 'detail');

    expect(routes?.map(route => route.key)).toEqual(['tabs']);
  });
});
