import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../utils/store';

const KEY = 'yanimda.preferences';

/** Choices that belong to the device and outlive a sign-out. Nothing personal goes here. */
export const preferences = createStore({ theme: 'system', language: null });

export async function loadPreferences() {
  preferences.set({ ...preferences.get(), ...JSON.parse(await AsyncStorage.getItem(KEY)) });
}

export function setPreference(name, value) {
  preferences.set({ ...preferences.get(), [name]: value });
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences.get()));
}
