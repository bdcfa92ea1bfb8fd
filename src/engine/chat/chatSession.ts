import type { ChatDocument, ChatTurn } from '../../types/chat';
import type { ValueLists } from '../../types/detection';
import type { Mark } from '../../types/protectedText';
import { TokenMap } from '../placeholders/tokenMap';
import {
  buildChatContext,
  buildOutgoing,
  type ChatContext,
  createChatLeakFinder,
  type Outgoing,
  type QuestionDraft,
} from './outgoingText';

const EMPTY_DRAFT: QuestionDraft = { text: '', findings: [], redactedOverrides: new Map() };

type ChatInputs = {
  documents: ChatDocument[];
  lists: ValueLists;
  turns: ChatTurn[];
  draft: QuestionDraft;
  /** The placeholders that have left the phone. They never change their meaning. */
  sentTokenMap: TokenMap;
};

/** Immutable. `context` and `outgoing` always follow from the other fields. */
export type ChatSession = ChatInputs & { context: ChatContext; outgoing: Outgoing };

function rebuildOutgoing(session: Omit<ChatSession, 'outgoing'>): ChatSession {
  return { ...session, outgoing: buildOutgoing(session.context, session.turns, session.draft) };
}

function rebuildContext(inputs: ChatInputs): ChatSession {
  return rebuildOutgoing({
    ...inputs,
    context: buildChatContext(inputs.documents, inputs.lists, inputs.sentTokenMap),
  });
}

export function createChatSession(documents: ChatDocument[], lists: ValueLists): ChatSession {
  return rebuildContext({
    documents,
    lists,
    turns: [],
    draft: EMPTY_DRAFT,
    sentTokenMap: new TokenMap(),
  });
}

export function updateDraft(session: ChatSession, changes: Partial<QuestionDraft>): ChatSession {
  return rebuildOutgoing({ ...session, draft: { ...session.draft, ...changes } });
}

export function updateValueLists(session: ChatSession, lists: ValueLists): ChatSession {
  return rebuildContext({ ...session, lists });
}

export function commitPlaceholders(session: ChatSession): ChatSession {
  const { tokenMap } = session.outgoing;
  return { ...session, sentTokenMap: tokenMap, context: { ...session.context, tokenMap } };
}

/** An answer to the draft clears it. A pasted answer leaves it as it is. */
export function addTurn(session: ChatSession, turn: ChatTurn): ChatSession {
  return rebuildOutgoing({
    ...session,
    turns: [...session.turns, turn],
    draft: turn.question ? EMPTY_DRAFT : session.draft,
  });
}

/** Finds values that one document or a question covers, and another document leaves visible. */
export function findChatLeaks(session: ChatSession): Mark[] {
  return session.documents
    .flatMap((document) => document.pages)
    .flatMap(createChatLeakFinder(session.context, session.turns, session.outgoing.markedQuestion));
}

/** Changes only the chat's own copies of the documents. */
export function resolveChatLeaks(session: ChatSession, redacted: boolean): ChatSession {
  const findLeaks = createChatLeakFinder(
    session.context,
    session.turns,
    session.outgoing.markedQuestion,
  );
  const documents = session.documents.map((document) => ({
    ...document,
    pages: document.pages.map((page) => ({
      ...page,
      marks: [...page.marks, ...findLeaks(page).map((mark) => ({ ...mark, redacted }))],
    })),
  }));
  return rebuildContext({ ...session, documents });
}
