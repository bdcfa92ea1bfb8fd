import { EXPORT_MIME_TYPES, type ExportFile, type Sharing } from '../../src/services/share/sharing';
import { useDevSettings } from '../devSettings';

async function downloadFile({ stem, extension, bytes }: ExportFile): Promise<void> {
  const href = URL.createObjectURL(
    new Blob([bytes as BlobPart], { type: EXPORT_MIME_TYPES[extension] }),
  );
  Object.assign(document.createElement('a'), { href, download: `${stem}.${extension}` }).click();
  URL.revokeObjectURL(href);
}

/** The share sheet, the printer and the photo library are all a download. */
export const browserSharing: Sharing = {
  shareFile: downloadFile,
  saveToPhotos: downloadFile,
  printPdf: (bytes) => downloadFile({ stem: 'print', extension: 'pdf', bytes }),
  requestPhotoPermission: async () => useDevSettings.getState().permissions === 'granted',
  deleteExpiredFiles() {},
};
