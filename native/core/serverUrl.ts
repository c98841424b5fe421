import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** The address set at build time. A development build defaults to the machine that runs Metro. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
