import { createNavigationStateCache } from './navigationStateCache';

it('keeps the selected tab, without the tab that an earlier navigation named', () => {
  const cache = createNavigationStateCache();
  const tabsState = { index: 1, routes: [{ name: 'Vault' }, { name: 'Settings' }] };

  cache.saveState({ routes: [{ name: 'Tabs', params: { screen: 'Vault' }, state: tabsState }] });

  expect(cache.getState()).toEqual({ routes: [{ name: 'Tabs', state: tabsState }] });
});

it('keeps the parameters of a screen above the tabs', () => {
  const cache = createNavigationStateCache();
  const state = { routes: [{ name: 'Tabs' }, { name: 'ShareDetail', params: { shareId: 'id' } }] };

  cache.saveState(state);

  expect(cache.getState()).toEqual(state);
});
