import { Share } from 'react-native';

/** Shared as text, because a file would stay in the cache folder after its contents were erased. */
export async function exportJson(fileName: string, json: string): Promise<void> {
  await Share.share({ title: fileName, message: json }, { subject: fileName });
}
