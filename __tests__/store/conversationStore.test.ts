import { selectIsQuestionChecked } from '../../src/store/conversationStore';
import { createTextFile, LETTER_FILE, PROTECTED_LETTER_TEXT } from '../../test/fakeEngine';
import { createFakeProvider } from '../../test/fakeProvider';
import { launchRuntime } from '../../test/launchRuntime';
import { waitUntil } from '../../test/waitUntil';

let app;

const getChat = () => app.stores.chat.getState();
const updateSettings = (changes) => app.stores.settings.getState().updateSettings(changes);
const getSentQuestions = () =>
  app.services.relay.requests
    .filter(({ path }) => path === '/ask')
    .map(({ body }) => body.question);

async function typeQuestion(question) {
  getChat().setQuestion(question);
  await waitUntil(() => expect(selectIsQuestionChecked(getChat())).toBe(true));
}

beforeEach(async () => {
  app = await launchRuntime();
  await app.stores.entitlement.getState().purchasePlan('personal');
  await app.redactFiles(LETTER_FILE, createTextFile('Memo', 'Priya Raman called.'));
  getChat().startChat(app.getDocuments().slice(0, 1), 'batch');
});

afterEach(() => app.setForeground(false));

test('a value that only the question holds is covered', async () => {
  await typeQuestion('Is 412-67-3908 in it?');
  await getChat().sendQuestion('relay');
  expect(getSentQuestions()).toEqual(['Is [SSN_2] in it?']);
});

test('a value from another document of the batch is covered in the question', async () => {
  await typeQuestion('Did Raman sign?');
  expect(getChat().session.outgoing.question).toBe('Did [NAME_3] sign?');
});

test('a question cannot be sent before it is checked', async () => {
  getChat().setQuestion('Is 412-67-3908 in it?');
  await expect(getChat().sendQuestion('relay')).rejects.toThrow('has not passed');
});

test('a question whose check fails is reported, and cannot be sent', async () => {
  jest
    .spyOn(app.services.engine.entityModel, 'findEntities')
    .mockRejectedValue(new Error('No model'));
  getChat().setQuestion('Who?');
  await waitUntil(() => expect(getChat().errorCode).toBe('unchecked'));
  await expect(getChat().sendQuestion('relay')).rejects.toThrow('has not passed');
});

test('nothing is sent while the leak check has a hit', async () => {
  const [letter] = app.getDocuments();
  const uncoveredCopy = { ...letter, pages: [{ ...letter.pages[0], detections: [] }] };
  getChat().startChat([letter, uncoveredCopy], 'files');
  await typeQuestion('Who?');
  await expect(getChat().sendQuestion('relay')).rejects.toThrow('has not passed');
});

test('two quick sends make one request', async () => {
  await typeQuestion('Who?');
  await Promise.all([getChat().sendQuestion('relay'), getChat().sendQuestion('relay')]);
  expect(getSentQuestions()).toEqual(['Who?']);
});

test('a timeout keeps the typed question', async () => {
  await typeQuestion('Who?');
  app.services.relay.setMode('timeout');
  await getChat().sendQuestion('relay');
  expect(getChat()).toMatchObject({ errorCode: 'timeout', question: 'Who?', isSending: false });
});

test('a canceled question stays typed, and gets no answer', async () => {
  await typeQuestion('Who?');
  const sending = getChat().sendQuestion('relay');
  getChat().cancelQuestion();
  await sending;
  expect(getChat()).toMatchObject({ errorCode: null, question: 'Who?', session: { turns: [] } });
});

test.each([
  [true, [{ text: PROTECTED_LETTER_TEXT, question: 'Who?' }]],
  [false, []],
])(
  'with its switch set to %s, a direct provider receives %j',
  async (isEnabled, expectedRequests) => {
    const provider = createFakeProvider();
    app.services.createDirectProvider = () => provider;
    updateSettings({ providerB: isEnabled });
    await typeQuestion('Who?');
    await getChat().sendQuestion('providerB');
    expect(provider.requests).toEqual(expectedRequests);
  },
);

describe('copying', () => {
  test('is refused by default', async () => {
    await expect(getChat().copyOutgoingText()).rejects.toThrow('allowCopy');
  });

  test('puts only the protected text and question on the clipboard', async () => {
    updateSettings({ allowCopy: true });
    await typeQuestion('Who is Maria Lopez?');
    await getChat().copyOutgoingText();
    expect(await app.services.system.readClipboard()).toBe(
      `${PROTECTED_LETTER_TEXT}\n\nWho is [NAME_1]?`,
    );
  });

  test('must come before a pasted answer', () => {
    expect(() => getChat().addPastedAnswer('[NAME_1]')).toThrow('has not copied');
  });
});
