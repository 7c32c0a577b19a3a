import { Linking } from 'react-native';
import { ON_WEB } from '../config/environment';
import { createStore } from '../utils/store';

/** The path that is waiting for the navigator. */
export const wantedPath = createStore(null);

/** Opens a path such as `/requests/…` from anywhere. Before sign-in it waits, and opens afterwards. */
export const openPath = (path) => wantedPath.set(path);

export function forgetLink() {
  wantedPath.set(null);
  if (ON_WEB) window.history.replaceState(null, '', '/');
}

function openUrl(url) {
  // The development build is itself launched by a link, which is not one of ours.
  const [, path] = /^yanimda:\/+(?!\/|expo-development-client)(.+)$/.exec(url ?? '') ?? [];
  if (path) openPath(`/${path}`);
}

/** In a browser the address bar holds the link until the navigator reads it. */
export function watchIncomingLinks() {
  if (ON_WEB) return undefined;
  Linking.getInitialURL().then(openUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
  return () => subscription.remove();
}
