import type { ChatDocument, ChatTurn } from '../../types/chat';
import type { Finding, ValueLists } from '../../types/detection';
import type { TextSpan } from '../../types/page';
import type { Mark, MarkedText, Segment } from '../../types/protectedText';
import { normalizeValue } from '../detection/valueMatcher';
import { createLeakFinder, getCoveredValues, type LeakFinder } from '../placeholders/leakCheck';
import { findPlaceholders } from '../placeholders/placeholderSyntax';
import { createHeadingSegment, protectDocuments } from '../placeholders/protectDocuments';
import { joinSections, joinSegments, protectText } from '../placeholders/protectText';
import type { TokenMap } from '../placeholders/tokenMap';
import { isSpanInside } from '../redaction/propagation';

const WORD_INITIAL = /\b[a-z]/g;

/** The part of the outgoing text that typing a question does not change. */
export type ChatContext = {
  sections: Segment[][];
  text: string;
  tokenMap: TokenMap;
  findKnownValues: LeakFinder;
  /** Normalized values that the user has chosen to show. */
  shownValues: Set<string>;
};

export type QuestionDraft = {
  text: string;
  findings: Finding[];
  /** The user's toggles, by normalized value. */
  redactedOverrides: ReadonlyMap<string, boolean>;
};

/** The one value that feeds both the preview and the request. */
export type Outgoing = {
  sections: Segment[][];
  text: string;
  questionSegments: Segment[];
  question: string;
  markedQuestion: MarkedText;
  tokenMap: TokenMap;
};

export function buildChatContext(
  documents: ChatDocument[],
  lists: ValueLists,
  sentTokenMap: TokenMap,
): ChatContext {
  const tokenMap = sentTokenMap.clone();
  const pagesByDocument = documents.map((document) => document.pages);
  const sections = protectDocuments(pagesByDocument, tokenMap).flat();
  const pages = pagesByDocument.flat();
  const shownMarks = pages.flatMap(({ marks }) => marks.filter((mark) => !mark.redacted));
  return {
    sections,
    text: joinSections(sections),
    tokenMap,
    findKnownValues: createLeakFinder([...getCoveredValues(pages), ...lists.alwaysCover]),
    shownValues: new Set([...shownMarks, ...lists.neverCover].map(normalizeValue)),
  };
}

/** Finds the values that the documents, the earlier questions or `question` cover. */
export function createChatLeakFinder(
  context: ChatContext,
  turns: ChatTurn[],
  question: MarkedText,
): LeakFinder {
  const earlierQuestions = turns.flatMap((turn) => turn.question ?? []);
  const findQuestionValues = createLeakFinder(getCoveredValues([...earlierQuestions, question]));
  return (markedText) => [
    ...context.findKnownValues(markedText),
    ...findQuestionValues(markedText),
  ];
}

function findMentionedPlaceholders(text: string, tokenMap: TokenMap): TextSpan[] {
  const assignedPlaceholders = new Set(tokenMap.getEntries().map((entry) => entry.placeholder));
  return findPlaceholders(text).filter(({ placeholder }) => assignedPlaceholders.has(placeholder));
}

function excludeSpansInside<T extends TextSpan>(spans: T[], outerSpans: TextSpan[]): T[] {
  return spans.filter((span) => !outerSpans.some((outer) => isSpanInside(span, outer)));
}

/** People type names in lower case, and a name made of common words matches only with capitals. */
function findTypedValues(findLeaks: LeakFinder, text: string): Mark[] {
  const marks = findLeaks({ text, marks: [] });
  const capitalizedText = text.replace(WORD_INITIAL, (letter) => letter.toUpperCase());
  return [...marks, ...findLeaks({ text: capitalizedText, marks })];
}

function markQuestion(context: ChatContext, turns: ChatTurn[], draft: QuestionDraft): MarkedText {
  const placeholders = findMentionedPlaceholders(draft.text, context.tokenMap);
  const findLeaks = createChatLeakFinder(context, turns, { text: draft.text, marks: [] });
  const knownMarks = excludeSpansInside(findTypedValues(findLeaks, draft.text), placeholders);
  const newMarks = excludeSpansInside(draft.findings, [...knownMarks, ...placeholders]).map(
    (finding) => ({ ...finding, redacted: !context.shownValues.has(normalizeValue(finding)) }),
  );
  const marks = [...knownMarks, ...newMarks]
    .map((mark) => ({
      ...mark,
      redacted: draft.redactedOverrides.get(normalizeValue(mark)) ?? mark.redacted,
    }))
    .sort((first, second) => first.charStart - second.charStart);
  return { text: draft.text, marks };
}

export function buildOutgoing(
  context: ChatContext,
  turns: ChatTurn[],
  draft: QuestionDraft,
): Outgoing {
  const tokenMap = context.tokenMap.clone();
  // A placeholder that the user or the AI made up must not come to mean a value later.
  tokenMap.reserveLiteralPlaceholders(draft.text);
  for (const turn of turns) tokenMap.reserveLiteralPlaceholders(turn.rawAnswer);
  const markedQuestion = markQuestion(context, turns, draft);
  const findLeaks = createChatLeakFinder(context, turns, markedQuestion);

  const protectMessage = (heading: string, { text, marks }: MarkedText): Segment[] => {
    const leaks = findLeaks({ text, marks });
    const newMarks = excludeSpansInside(leaks, findMentionedPlaceholders(text, tokenMap));
    const segments = protectText({ text, marks: [...marks, ...newMarks] }, tokenMap);
    return [createHeadingSegment(heading), ...segments];
  };
  const turnSections = turns.flatMap(({ question, rawAnswer }) =>
    question
      ? [
          protectMessage('Earlier question', question),
          protectMessage('Earlier answer', { text: rawAnswer, marks: [] }),
        ]
      : [],
  );
  const questionSegments = protectText(markedQuestion, tokenMap);
  return {
    sections: [...context.sections, ...turnSections],
    text: [context.text, ...turnSections.map(joinSegments)].join('\n\n'),
    questionSegments,
    question: joinSegments(questionSegments),
    markedQuestion,
    tokenMap,
  };
}
