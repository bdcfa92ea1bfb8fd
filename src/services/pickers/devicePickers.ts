import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deleteTemporaryCopy } from '../storage/temporaryFiles';
import type { PickedFile, Pickers } from './pickers';

function createPickedFile(uri: string, name: string | null, byteCount?: number): PickedFile {
  const file = new File(uri);
  return {
    name,
    byteCount: byteCount ?? file.size,
    readBytes: () => file.bytes(),
    release: () => deleteTemporaryCopy(uri),
  };
}

export const devicePickers: Pickers = {
  async pickFiles() {
    // Any type can be picked, because the importer goes by content and extensions can be wrong.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size }) => createPickedFile(uri, name, size));
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName }) => createPickedFile(uri, fileName ?? null));
  },
};
