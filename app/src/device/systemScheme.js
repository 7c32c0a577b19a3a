import { Appearance } from 'react-native';
import { createStore } from '../utils/store';

export const systemIsDark = createStore(Appearance.getColorScheme() === 'dark');

Appearance.addChangeListener(({ colorScheme }) => systemIsDark.set(colorScheme === 'dark'));
