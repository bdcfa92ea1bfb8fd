/** Something that happened in the background, and that the user must be told. */
export type Notice =
  | { kind: 'batchNotSaved' | 'listsUnreadable' }
  | { kind: 'approvedDocumentChanged'; titles: string[] };

export type NoticeListener = (notice: Notice) => void;
