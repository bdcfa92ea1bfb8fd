export const common = {
  appName: 'Inkover',
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  delete: 'Delete',
  documentCount: { one: '1 document', other: '{count} documents' },
  documentNumber: 'Document {number}',
  done: 'Done',
  loading: 'Loading…',
  more: 'More',
  moreFor: 'More for {title}',
  nextPage: 'Next page',
  ok: 'OK',
  open: 'Open',
  openSettings: 'Open Settings',
  pageCount: { one: '1 page', other: '{count} pages' },
  pageImage: 'Page image',
  pageOf: 'Page {number} of {count}',
  previousPage: 'Previous page',
  redo: 'Redo',
  required: 'Type something first.',
  retry: 'Retry',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  working: 'Working…',
  zoom: 'Zoom in or out',
};

export const tabs = { home: 'Home', files: 'Files', settings: 'Settings' };

export const errors = {
  title: 'That didn’t work',
  unexpected: 'Nothing was lost. Check that your phone has free space, then try again.',
  keystoreLocked: 'Your phone’s secure storage is locked. Unlock the phone, then try again.',
  launchTitle: 'Inkover couldn’t open',
  pageTitle: 'This page can’t be shown',
  pageHint: 'Its image is damaged. Scan or import it again.',
  batchNotSaved: 'Your latest changes couldn’t be stored. Free up space before you close Inkover.',
  listsTitle: 'Your lists are unreadable',
  listsUnreadable:
    'Your Always cover and Never cover lists can’t be read. Add them again in Settings.',
};

export const home = {
  headline: 'Cover first, then ask',
  tagline: 'Private details are found and covered here, on your phone.',
  scan: 'Scan',
  scanHint: 'Paper documents',
  import: 'Import',
  importHint: 'PDFs and images',
  receipts: 'Receipt mode',
  receiptsHint: 'Save each receipt as its own JPG',
  inProgress: 'In progress',
  continueBatch: 'Continue your batch',
  batchUnreadable: 'The batch that was in progress can’t be read. Starting a new one deletes it.',
  specialist: 'Specialist',
};

export const introduction = {
  title: 'Ask an AI about private papers',
  steps: {
    cover: {
      title: 'Covered on your phone',
      hint: 'Scan or import. Inkover finds names, numbers and addresses without going online.',
    },
    review: {
      title: 'You check and approve',
      hint: 'Red is redacted and green is shown. You see the exact text before it is sent.',
    },
    restore: {
      title: 'Real names in the answer',
      hint: 'The AI only sees [NAME_1]. Inkover puts the real values back for you.',
    },
  },
  trySample: 'Try a sample document',
  sampleNote: 'The sample doesn’t use your two free documents.',
  sampleTitle: 'Sample letter',
  skip: 'Use my own documents',
};

export const lock = {
  title: 'Inkover is locked',
  unlock: 'Unlock',
  prompt: 'Unlock Inkover',
};
