export function getServerUrl(): string {
  const serverUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https origin at build time; received "${serverUrl}".`);
  }
  return new URL(serverUrl).origin;
}
