import { createStore, type StoreApi } from 'zustand';
import { getAnalyzedPages } from '../engine/batch/batchRules';
import {
  addTurn,
  type ChatSession,
  commitPlaceholders,
  createChatSession,
  findChatLeaks,
  resolveChatLeaks,
  updateDraft,
  updateValueLists,
} from '../engine/chat/chatSession';
import { detectPage } from '../engine/detection/detectPage';
import { layoutPlainText } from '../engine/detection/plainText';
import { normalizeValue } from '../engine/detection/valueMatcher';
import { MAX_QUESTION_CHARACTERS } from '../engine/limits';
import { getMarkedText, requireAnalyzedPages } from '../engine/redaction/coverage';
import { getCoveredPageValues } from '../engine/redaction/propagation';
import { AskError, type AskErrorCode, type Provider } from '../services/providers/provider';
import type { Services } from '../services/services';
import type { AskRoute } from '../types/chat';
import type { PrivateValue, ValueLists } from '../types/detection';
import type { Document } from '../types/document';
import { type BatchState, selectDocuments } from './batch/batchStore';
import type { EntitlementState } from './entitlementStore';
import type { SettingsState } from './settingsStore';
import { getTaxFormPlan } from './taxFormPlan';
import type { ValueListState } from './valueListStore';

const TYPING_PAUSE_MS = 150;

type ChatOrigin = 'batch' | 'files';

type ConversationData = {
  session: ChatSession | null;
  origin: ChatOrigin;
  /** As typed. It can be sent only once `session.draft.text` has caught up with it. */
  question: string;
  isSending: boolean;
  errorCode: Exclude<AskErrorCode, 'canceled'> | 'unchecked' | null;
  hasCopied: boolean;
};

/** The one open chat. Nothing of it is ever stored. */
export type ConversationState = ConversationData & {
  startChat(documents: Pick<Document, 'id' | 'title' | 'pages'>[], origin: ChatOrigin): void;
  endChat(): void;
  setQuestion(question: string): void;
  setQuestionValueRedacted(value: PrivateValue, redacted: boolean): void;
  findLeaks(): PrivateValue[];
  resolveLeaks(redacted: boolean): void;
  sendQuestion(route: AskRoute): Promise<void>;
  cancelQuestion(): void;
  copyOutgoingText(): Promise<void>;
  addPastedAnswer(rawAnswer: string): void;
};

type Dependencies = {
  services: Services;
  batchStore: StoreApi<BatchState>;
  entitlementStore: StoreApi<EntitlementState>;
  settingsStore: StoreApi<SettingsState>;
  valueListStore: StoreApi<ValueListState>;
};

const INITIAL_DATA: ConversationData = {
  session: null,
  origin: 'files',
  question: '',
  isSending: false,
  errorCode: null,
  hasCopied: false,
};

export function selectIsQuestionChecked({ session, question }: ConversationData): boolean {
  return session?.draft.text === question.trim();
}

export function createConversationStore({
  services,
  batchStore,
  entitlementStore,
  settingsStore,
  valueListStore,
}: Dependencies): StoreApi<ConversationState> {
  let abortController = new AbortController();

  /** A chat about part of a batch also covers the values of the rest of it. */
  function getValueLists(origin: ChatOrigin): ValueLists {
    const { lists } = valueListStore.getState();
    if (origin === 'files') return lists;
    const batchValues = getCoveredPageValues(
      getAnalyzedPages(selectDocuments(batchStore.getState())),
    );
    return { ...lists, alwaysCover: [...lists.alwaysCover, ...batchValues] };
  }

  async function getProvider(route: AskRoute): Promise<Provider> {
    if (route === 'relay') return { ask: entitlementStore.getState().askRelay };
    const { settings, readProviderKey } = settingsStore.getState();
    if (!settings[route]) throw new Error(`The setting "${route}" is off`);
    return services.createDirectProvider(route, {
      fetch: services.fetch,
      apiKey: await readProviderKey(route),
    });
  }

  return createStore<ConversationState>()((set, get) => {
    function updateSession(update: (session: ChatSession) => ChatSession): void {
      const { session } = get();
      if (session) set({ session: update(session) });
    }

    async function checkQuestion(text: string): Promise<void> {
      const isCurrent = (): boolean => get().question.trim() === text && !get().isSending;
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      if (!isCurrent() || selectIsQuestionChecked(get()) || text.length > MAX_QUESTION_CHARACTERS)
        return;
      const { findings } = await detectPage(layoutPlainText(text), services.engine);
      if (isCurrent()) updateSession((session) => updateDraft(session, { text, findings }));
    }

    /** Returns the previewed session, and makes its placeholders permanent. */
    function releaseSession(): ChatSession {
      const { session } = get();
      if (!session || !selectIsQuestionChecked(get()) || findChatLeaks(session).length > 0) {
        throw new Error('The outgoing text has not passed the question check and the leak check');
      }
      updateSession(commitPlaceholders);
      return session;
    }

    batchStore.subscribe((state, previous) => {
      if (get().origin !== 'batch' || state.batch === previous.batch) return;
      updateSession((session) => updateValueLists(session, getValueLists('batch')));
    });

    return {
      ...INITIAL_DATA,
      startChat(sources, origin) {
        get().endChat();
        const taxFormPlan = getTaxFormPlan(entitlementStore.getState());
        const documents = sources.map(({ id, title, pages }) => ({
          id,
          title,
          pages: requireAnalyzedPages(pages).map((page) => getMarkedText(page, taxFormPlan)),
        }));
        set({ origin, session: createChatSession(documents, getValueLists(origin)) });
      },
      endChat() {
        abortController.abort();
        set(INITIAL_DATA);
      },
      setQuestion(question) {
        set({ question, errorCode: null });
        checkQuestion(question.trim()).catch(() => set({ errorCode: 'unchecked' }));
      },
      setQuestionValueRedacted: (value, redacted) =>
        updateSession((session) =>
          updateDraft(session, {
            redactedOverrides: new Map(session.draft.redactedOverrides).set(
              normalizeValue(value),
              redacted,
            ),
          }),
        ),
      findLeaks() {
        const { session } = get();
        return session ? findChatLeaks(session) : [];
      },
      resolveLeaks: (redacted) => updateSession((session) => resolveChatLeaks(session, redacted)),
      async sendQuestion(route) {
        if (get().isSending) return;
        const { text, question, markedQuestion } = releaseSession().outgoing;
        abortController = new AbortController();
        const { signal } = abortController;
        set({ isSending: true, errorCode: null });
        try {
          const provider = await getProvider(route);
          const { answer: rawAnswer, isTruncated } = await provider.ask(text, question, signal);
          if (signal.aborted) return;
          updateSession((session) =>
            addTurn(session, { question: markedQuestion, rawAnswer, isTruncated }),
          );
          set({ isSending: false, question: '' });
        } catch (error) {
          if (signal.aborted) return;
          const code = error instanceof AskError ? error.code : 'unavailable';
          set({ isSending: false, errorCode: code === 'canceled' ? null : code });
        }
      },
      cancelQuestion() {
        abortController.abort();
        set({ isSending: false });
      },
      async copyOutgoingText() {
        if (!settingsStore.getState().settings.allowCopy)
          throw new Error('The setting "allowCopy" is off');
        const { text, question } = releaseSession().outgoing;
        await services.system.writeClipboard(question ? `${text}\n\n${question}` : text);
        set({ hasCopied: true });
      },
      addPastedAnswer(rawAnswer) {
        if (!get().hasCopied) throw new Error('This chat has not copied its text');
        updateSession((session) =>
          addTurn(session, { question: null, rawAnswer, isTruncated: false }),
        );
      },
    };
  });
}
