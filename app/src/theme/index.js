import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { preferences } from '../device/preferences';
import { systemIsDark } from '../device/systemScheme';
import { useStore } from '../utils/store';
import { PALETTES } from './palettes';
import { BREAKPOINTS, SPACE } from './tokens';

export { cappedType, RADIUS, SIZE, SPACE, TYPE } from './tokens';

const SchemeContext = createContext('light');

/** Follows the system unless the user chose in Settings. `scheme` fixes it, as a call screen may. */
export function Themed({ scheme, children }) {
  const system = useStore(systemIsDark) ? 'dark' : 'light';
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
