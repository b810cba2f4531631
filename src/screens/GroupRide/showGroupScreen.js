import { CommonActions } from '@react-navigation/native';

const GROUP_ROUTE_NAMES = ['GroupRide', 'GroupInvite', 'GroupLobby'];

/**
 * Replaces every group screen in the stack, so that Back skips the steps that led here and no
 * second lobby stays connected below.
 *
 * @param {object} navigation
 * @param {'GroupRide' | 'GroupLobby'} name
 * @param {object} [params]
 */
export function showGroupScreen(navigation, name, params) {
  navigation.dispatch((state) => {
    const otherRoutes = state.routes.filter((route) => !GROUP_ROUTE_NAMES.includes(route.name));
    const routes = [...otherRoutes, { name, params }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
