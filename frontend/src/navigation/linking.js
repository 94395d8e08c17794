import { Platform } from 'react-native';
import routes from './routes';

function createStateFromPath(path) {
  const { screen, ...params } = Object.fromEntries(new URLSearchParams(path.split('?')[1]));
  if (!routes.some(({ name }) => name === screen)) {
    return screen && { routes: [{ name: 'Tabs', state: { routes: [{ name: screen, params }] } }] };
  }
  const { fieldId } = params;
  const parents =
    fieldId && screen !== 'FieldView' ? [{ name: 'FieldView', params: { fieldId } }] : [];
  return { routes: [{ name: 'Tabs' }, ...parents, { name: screen, params }] };
}

function createPathFromState(state) {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (route.state) return createPathFromState(route.state);
  const params = Object.entries(route.params ?? {}).filter(
    ([, value]) => typeof value === 'string',
  );
  return `${window.location.pathname}?${new URLSearchParams([['screen', route.name], ...params])}`;
}

/**
 * On web, the address holds the screen and its parameters, which are ids and other strings. It is
 * a query, so that a static host needs no rewrite rule. Back leads to the field, then to Fields.
 */
export const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: createStateFromPath,
  getPathFromState: createPathFromState,
};

/** Keeps the next user of this browser from opening on the previous user's screen. */
export function clearAddress() {
  if (LINKING.enabled) window.history.replaceState(null, '', window.location.pathname);
}
