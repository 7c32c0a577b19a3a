import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Replaces the title in the bar, once there is one to give. The browser tab keeps the screen's neutral name. */
export function useScreenTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
