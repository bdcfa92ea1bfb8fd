import type { MarkedText } from './protectedText';

export type DirectProviderId = 'providerA' | 'providerB';

export type AskRoute = 'relay' | DirectProviderId;

export type ChatDocument = { id: string; title: string; pages: MarkedText[] };

export type ChatTurn = {
  /** `null` for an answer that the user pasted. Such a turn is never sent. */
  question: MarkedText | null;
  /** As the AI wrote it, with placeholders. */
  rawAnswer: string;
  isTruncated: boolean;
};

export type AnswerRun = {
  text: string;
  isRestored?: boolean;
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  isStruck?: boolean;
};

/** `depth` counts the enclosing lists and quotes; `marker` is a list item's bullet or number. */
export type AnswerBlock =
  | { kind: 'paragraph' | 'heading' | 'code'; runs: AnswerRun[]; depth: number; marker?: string }
  | { kind: 'table'; rows: AnswerRun[][][] }
  | { kind: 'rule' };
