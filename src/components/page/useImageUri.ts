import { useCallback } from 'react';
import { BATCH_DIRECTORY } from '../../services/storage/batchRepository';
import { getPageFilePath } from '../../services/storage/pageFiles';
import { useApp } from '../../store/hooks';
import { type AsyncValue, useAsyncValue } from '../ui/useAsyncValue';

const JPEG_FIRST_BYTE = 0xff;

/** Images are shown from data URIs, so that no clear copy is written to a file. */
export function useImageUri(loadBytes: () => Promise<Uint8Array>): AsyncValue<string> {
  const { encodeBase64 } = useApp().services;
  const loadUri = useCallback(async () => {
    const bytes = await loadBytes();
    const format = bytes[0] === JPEG_FIRST_BYTE ? 'jpeg' : 'png';
    return `data:image/${format};base64,${encodeBase64(bytes)}`;
  }, [encodeBase64, loadBytes]);
  return useAsyncValue(loadUri);
}

export function useBatchImageUri(pageId: string, kind: 'image' | 'thumbnail'): AsyncValue<string> {
  const { vault } = useApp();
  const path = getPageFilePath(BATCH_DIRECTORY, pageId, kind);
  return useImageUri(useCallback(() => vault.readFile(path), [vault, path]));
}
