import Constants from 'expo-constants';
import { Platform } from 'react-native';

const GATEWAY_PORT = 3000;

/** A development build finds the server on the LAN host from which it loaded its bundle. */
export function getDevServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${GATEWAY_PORT}`;
}
