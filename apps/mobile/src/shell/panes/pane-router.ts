import { isActionHandled, type NavigationAction, type Router, type StackNavigationState } from 'expo-router';

import { removeReplacedRoutes } from './pane-routes.ts';

type StackState = StackNavigationState<Record<string, object | undefined>>;

const OPENING_ACTION_TYPES = ['NAVIGATE', 'PUSH', 'REPLACE'];

/**
 * Makes an opened route replace the previous selection. That is one action, so an unsaved-changes guard prevents
 * and repeats the whole of it.
 */
export function overrideStackRouter<Action extends NavigationAction>(
  stackRouter: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const result = stackRouter.getStateForAction(state, action, options);
      if (!OPENING_ACTION_TYPES.includes(action.type) || !isActionHandled(result)) return result;
      const routes = removeReplacedRoutes(result.state.routes);
      return { ...result, state: { ...result.state, routes, index: routes.length - 1 } };
    },
  };
}
