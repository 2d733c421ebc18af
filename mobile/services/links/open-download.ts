import { Linking } from 'react-native';

export async function openDownload(url: string): Promise<void> {
  await Linking.openURL(url);
}
