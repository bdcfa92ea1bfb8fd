import {
  addTurn,
  commitPlaceholders,
  createChatSession,
  findChatLeaks,
  resolveChatLeaks,
  updateDraft,
} from '../../../src/engine/chat/chatSession';
import { parseMarkup } from '../../../test/textPages';

function startChat(markups, lists = {}) {
  const documents = markups.map((markup) => ({
    id: markup,
    title: 'Title',
    pages: [parseMarkup(markup)],
  }));
  return createChatSession(documents, { alwaysCover: [], neverCover: [], ...lists });
}

/** The marks of `markup` stand for what detection finds in the question. */
function typeQuestion(session, markup) {
  const { text, marks } = parseMarkup(markup);
  return updateDraft(session, { text, findings: marks });
}

function askQuestion(session, markup, rawAnswer) {
  const sentSession = commitPlaceholders(typeQuestion(session, markup));
  return addTurn(sentSession, {
    question: sentSession.outgoing.markedQuestion,
    rawAnswer,
    isTruncated: false,
  });
}

const LETTER = 'Dear {name:Odette Marchbanks}';

describe('the question', () => {
  test.each(['Odette Marchbanks', 'odette marchbanks'])(
    'sends the placeholder of the typed name "%s"',
    (name) => {
      expect(typeQuestion(startChat([LETTER]), `Who is ${name}?`).outgoing.question).toBe(
        'Who is [NAME_1]?',
      );
    },
  );

  test.each([
    ['{name:Hope Long}', 'is hope long the tenant', 'is [NAME_1] the tenant'],
    ['{name:LONG, HOPE A}', 'is hope long the tenant', 'is [NAME_2] the tenant'],
    ['{name:Hope Long}', 'what does ms long owe', 'what does ms [NAME_2] owe'],
    ['{name/organization:Plain Field Works}', 'plain field works?', '[ORGANIZATION_1]?'],
    ['{other/pet:Lucky}', 'is lucky sick', 'is [PET_1] sick'],
    [LETTER, 'did marchbank pay', 'did [NAME_2] pay'],
  ])('covers %s in the lower-case question "%s"', (markup, question, expected) => {
    expect(typeQuestion(startChat([markup]), question).outgoing.question).toBe(expected);
  });

  test('keeps a common word that is only part of a covered name', () => {
    const question = 'how long is the lease, i hope not too long';
    expect(typeQuestion(startChat(['{name:Hope Long}']), question).outgoing.question).toBe(
      question,
    );
  });

  test('does not give a new value a placeholder that the question has literally', () => {
    expect(typeQuestion(startChat([LETTER]), 'Is [NAME_2] {name:Rufus}?').outgoing.question).toBe(
      'Is [NAME_2] [NAME_3]?',
    );
  });

  test('covers a surname alone', () => {
    expect(typeQuestion(startChat([LETTER]), 'Did Marchbanks pay?').outgoing.question).toMatch(
      /^Did \[NAME_\d\] pay\?$/,
    );
  });

  test('covers a new value with the next number', () => {
    expect(typeQuestion(startChat([LETTER]), 'And {name:Rufus}?').outgoing.question).toBe(
      'And [NAME_2]?',
    );
  });

  test('shows a new value after its toggle', () => {
    const session = typeQuestion(startChat([LETTER]), 'And {name:Rufus}?');
    const redactedOverrides = new Map([['rufus', false]]);
    expect(updateDraft(session, { redactedOverrides }).outgoing.question).toBe('And Rufus?');
  });

  test('covers an always-cover value', () => {
    const session = startChat([LETTER], {
      alwaysCover: [{ type: 'other', value: 'Project Heron' }],
    });
    expect(typeQuestion(session, 'Is it Project Heron?').outgoing.question).toBe(
      'Is it [OTHER_1]?',
    );
  });

  test('keeps a typed placeholder as it is', () => {
    expect(typeQuestion(startChat([LETTER]), 'Who is [{other:NAME_1}]?').outgoing.question).toBe(
      'Who is [NAME_1]?',
    );
  });
});

describe('a follow-up', () => {
  test('carries the earlier turn inside the text', () => {
    const session = askQuestion(startChat([LETTER]), 'Is {name:Rufus} named?', 'Only [NAME_1].');
    expect(session.outgoing.text).toBe(
      'Dear [NAME_1]\n\n--- Earlier question ---\nIs [NAME_2] named?\n\n--- Earlier answer ---\nOnly [NAME_1].',
    );
  });

  test('covers a value that the AI wrote in an earlier answer', () => {
    const session = askQuestion(startChat([LETTER]), 'Who?', 'Perhaps Odette Marchbanks.');
    expect(session.outgoing.text).toContain('Perhaps [NAME_1].');
  });

  test('does not reuse a placeholder that the AI made up', () => {
    const session = askQuestion(startChat([LETTER]), 'Who?', 'Ask [NAME_2].');
    expect(typeQuestion(session, '{name:Rufus}?').outgoing.question).toBe('[NAME_3]?');
  });

  test('keeps the sent placeholders when an earlier value becomes covered', () => {
    const session = askQuestion(startChat([`Rufus Adeyemi wrote: ${LETTER}`]), 'Who?', 'Nobody.');
    const { outgoing } = resolveChatLeaks(typeQuestion(session, '{name:Rufus Adeyemi}?'), true);
    expect(outgoing.text).toContain('[NAME_2] wrote: Dear [NAME_1]');
  });
});

describe('the leak check', () => {
  const session = startChat([LETTER, 'Odette Marchbanks paid.']);

  test('finds a value that only another document covers', () => {
    expect(findChatLeaks(session)).toMatchObject([{ value: 'Odette Marchbanks' }]);
  });

  test('passes after "Keep it visible", with the value still in the text', () => {
    const resolvedSession = resolveChatLeaks(session, false);
    expect(findChatLeaks(resolvedSession)).toEqual([]);
    expect(resolvedSession.outgoing.text).toContain('Odette Marchbanks paid.');
  });

  test('passes an occurrence that the user chose to show', () => {
    expect(findChatLeaks(startChat([LETTER, '{!name:Odette Marchbanks} paid.']))).toEqual([]);
  });
});
