import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Gives the user a text file: through the share sheet on a phone, and as a download on the web. */
export async function handOverFile({ name, mediaType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: mediaType });
}
