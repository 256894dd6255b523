import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a JSON file through the share sheet, where it can be saved or sent. */
export async function saveJsonFile(name, json) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The app that a file was shared with may read it later, so our copy stays until this is called. */
export function forgetSavedFile(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
