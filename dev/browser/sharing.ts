import { EXPORT_MIME_TYPES, type ExportFile, type Sharing } from '../../src/services/share/sharing';
import { useDevSettings } from '../devSettings';

/** Chromium drops downloads past ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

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
  async saveToPhotos(file) {
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    await downloadFile(file);
  },
  printPdf: (bytes) => downloadFile({ stem: 'print', extension: 'pdf', bytes }),
  requestPhotoPermission: async () => useDevSettings.getState().permissions === 'granted',
  deleteExpiredFiles() {},
};
