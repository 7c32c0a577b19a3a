import NetInfo from '@react-native-community/netinfo';
import { createStore } from '../utils/store';

export const online = createStore(true);

// The library's own reachability probe would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
