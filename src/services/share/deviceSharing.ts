import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import { EXPORT_MIME_TYPES, type ExportFile, type Sharing } from './sharing';

const ANDROID_RETENTION_MS = 10 * 60_000;

/** On Android, the receiving app may read a file after the share call has resolved. */
const getRetentionMs = (): number => (Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0);

/** Outside the cache, and excluded from backups. Each subdirectory is named by its timestamp. */
const getStagingDirectory = (): Directory => new Directory(Paths.document, 'share');

function deleteDirectory(directory: Directory | File): void {
  if (directory.exists) directory.delete();
}

const directoriesInUse = new Set<string>();

async function withStagedFile(
  { stem, extension, bytes }: ExportFile,
  retentionMs: number,
  callback: (uri: string) => Promise<unknown>,
): Promise<void> {
  const directory = new Directory(getStagingDirectory(), String(Date.now()));
  const file = new File(directory, `${stem}.${extension}`);
  directoriesInUse.add(directory.name);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await callback(file.uri);
  } finally {
    directoriesInUse.delete(directory.name);
    if (retentionMs === 0) deleteDirectory(directory);
    else setTimeout(() => deleteDirectory(directory), retentionMs);
  }
}

export const deviceSharing: Sharing = {
  shareFile: (file) =>
    withStagedFile(file, getRetentionMs(), (uri) =>
      shareAsync(uri, { mimeType: EXPORT_MIME_TYPES[file.extension] }),
    ),
  async printPdf(bytes) {
    try {
      await printAsync({ uri: `data:application/pdf;base64,${fromByteArray(bytes)}` });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  requestPhotoPermission: async () => (await requestPermissionsAsync(true, [])).granted,
  saveToPhotos: (file) => withStagedFile(file, 0, (uri) => Asset.create(uri)),
  deleteExpiredFiles() {
    const stagingDirectory = getStagingDirectory();
    for (const directory of stagingDirectory.exists ? stagingDirectory.list() : []) {
      const isExpired = Math.abs(Date.now() - Number(directory.name)) >= getRetentionMs();
      if (isExpired && !directoriesInUse.has(directory.name)) deleteDirectory(directory);
    }
  },
};
