import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where Expo's modules leave clear copies, under the cache directory. */
const MODULE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** On iOS a picker always returns a copy. On Android a URI outside the cache is the user's file. */
export function deleteTemporaryCopy(uri: string): void {
  if (Platform.OS !== 'ios' && !uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The iOS document picker copies into `tmp/<bundle id>-Inbox`. */
function listPickerInboxes(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporaryDirectory.list().filter((entry) => entry.name.endsWith('-Inbox'));
}

/** Deletes the copies that a kill left behind. Call it only when no picker can be open. */
export function deleteAllTemporaryCopies(): void {
  const directories = MODULE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const directory of directories) if (directory.exists) directory.delete();
  for (const inbox of listPickerInboxes()) inbox.delete();
}
