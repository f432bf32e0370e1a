import { Share } from 'react-native';

export async function shareUrl(url: string): Promise<void> {
  await Share.share({ message: url });
}
