import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { preferences } from '../device/preferences';
import { useStore } from '../utils/store';
import { PALETTES } from './palettes';
import { BREAKPOINTS, SPACE } from './tokens';

export { cappedType, RADIUS, SIZE, SPACE, TYPE } from './tokens';

const SchemeContext = createContext('light');

// Not useColorScheme: on the web it misses a change that comes between a render and its effect.
const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

function watchSystemScheme(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Follows the system unless the user chose in Settings. `scheme` fixes it, as a call screen may. */
export function Themed({ scheme, children }) {
  const system = useSyncExternalStore(watchSystemScheme, systemScheme);
  const { theme } = useStore(preferences);
  return <SchemeContext value={scheme ?? (theme === 'system' ? system : theme)}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);

export const useColors = () => PALETTES[useScheme()];

export function useLayout() {
  const { width } = useWindowDimensions();
  return useMemo(() => {
    const columns = [0, BREAKPOINTS.twoColumns, BREAKPOINTS.threeColumns].filter((from) => width >= from).length;
    return { width, columns, hasRail: width >= BREAKPOINTS.rail, gutter: columns === 3 ? SPACE.xxl : SPACE.lg };
  }, [width]);
}
