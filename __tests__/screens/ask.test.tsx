import { screen, waitFor } from '@testing-library/react-native';
import {
  getAskBodies,
  getStoredEntitlement,
  openChat,
  pressControl,
  pressControls,
  renderApp,
  renderSubscribedApp,
  sendQuestion,
  setSwitch,
} from '../../test/renderApp';

test('the Free plan explains Send, with ways to Plans and to a provider key', async () => {
  await openChat(await renderApp());

  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getAllByLabelText(/^(See plans|Set up a key)$/)).toHaveLength(2);
});

test('an answer that is pasted from another app is restored', async () => {
  const services = await renderApp();
  await pressControl('Settings');
  await setSwitch('Allow copying protected text', true);
  await pressControl('Home');
  await openChat(services);
  await pressControls('More', 'Copy protected text');
  await services.system.writeClipboard('[NAME_2] owes it.');

  await pressControls('More', 'Paste an answer');

  expect(await screen.findByTestId('answer')).toHaveTextContent('Daniel Okafor owes it.');
});

describe('on a paid plan', () => {
  let services;

  beforeEach(async () => {
    services = await renderSubscribedApp();
    await openChat(services);
  });

  test('a suggested question only fills the box', async () => {
    await pressControl('Summarize this');
    await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());

    expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue('Summarize this');
    expect(getAskBodies(services)).toEqual([]);
  });

  test.each([
    ['timeout', /This question wasn’t counted/],
    ['500', /had a problem\. Try again/],
  ])(
    'after a relay failure of mode %s, Retry answers and counts one question',
    async (mode, message) => {
      services.relay.setMode(mode);
      await sendQuestion('Who owes money?');
      await screen.findByText(message);
      services.relay.setMode('answer');

      await pressControl('Retry');

      await screen.findByTestId('answer');
      expect(getStoredEntitlement(services).subscription.questionsUsed).toBe(1);
    },
  );

  describe('with an answer', () => {
    beforeEach(async () => {
      await sendQuestion('Who owes money?');
      await screen.findByTestId('answer');
    });

    test('the raw answer has the placeholders', async () => {
      await pressControl('Show raw answer');
      expect(screen.getByTestId('answer')).toHaveTextContent(
        'The text mentions [NAME_1], [SSN_1], [NAME_2].',
      );
    });

    test('no text is selectable', () => {
      expect(screen.root.findAll(({ props }) => props.selectable).length).toBe(0);
    });

    test('leaving asks first', async () => {
      await pressControl('Back');
      expect(screen.getByText('Leave this chat?')).toBeOnTheScreen();
    });

    test('exporting it warns first', async () => {
      await pressControl('Export answer');
      expect(screen.getByText('This isn’t redacted')).toBeOnTheScreen();
    });
  });
});
