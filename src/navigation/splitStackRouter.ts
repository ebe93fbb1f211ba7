import { StackRouter, type StackRouterOptions } from '@react-navigation/native';

/**
 * A stack router whose first route holds the tabs. Navigating from the tabs, or to them, first
 * closes the routes above them. So a list replaces its open detail instead of stacking another,
 * and a form with unsaved changes still gets its `beforeRemove` event.
 */
export function createSplitStackRouter(
  options: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, configOptions) {
      const [tabsRoute, ...detailRoutes] = state.routes;
      if (action.type !== 'NAVIGATE' || !tabsRoute) {
        return router.getStateForAction(state, action, configOptions);
      }
      const isFromTabs =
        action.source !== undefined && detailRoutes.every(route => route.key !== action.source);
      const isToTabs = action.payload.name === tabsRoute.name;
      const baseState =
        isFromTabs || isToTabs ? { ...state, index: 0, routes: [tabsRoute] } : state;
      return router.getStateForAction(baseState, action, configOptions);
    },
  };
}
