import { Linking, Platform } from 'react-native';

const SEARCH = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

export const openInMaps = (address) => Linking.openURL(SEARCH + encodeURIComponent(address));
