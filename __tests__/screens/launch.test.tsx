import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { LETTER_FILE } from '../../test/fakeEngine';
import { launchRuntime } from '../../test/launchRuntime';
import { getStoredEntitlement, pressControl, pressControls, renderApp } from '../../test/renderApp';

test('the introduction’s sample is approved without using allowance', async () => {
  const { services } = await launchRuntime();
  render(<App services={services} />);

  await pressControls('Try a sample document', 'Redact all', 'Review', 'Approve');

  expect(screen.getByLabelText('Ask AI')).toBeOnTheScreen();
  expect(getStoredEntitlement(services).freeUsed).toBe(0);
});

test('a locked keystore delays the launch, and the batch is kept', async () => {
  const { services, redactFiles } = await launchRuntime();
  await redactFiles(LETTER_FILE);
  const getSecret = jest
    .spyOn(services.secretStore, 'getSecret')
    .mockRejectedValue(new Error('Locked'));
  render(<App services={services} />);
  await screen.findByText(/secure storage is locked/);

  getSecret.mockRestore();
  await pressControls('Try again', 'Use my own documents');

  expect(await screen.findByLabelText('Continue your batch')).toBeOnTheScreen();
});

test('the app lock hides the app until the user authenticates', async () => {
  const { services, stores } = await launchRuntime();
  stores.settings.getState().updateSettings({ appLock: true, hasSeenIntroduction: true });
  jest.spyOn(services.system, 'authenticateUser').mockResolvedValueOnce(false);
  await renderApp(services);
  expect(screen.queryByLabelText('Import')).not.toBeOnTheScreen();

  await pressControl('Unlock');
  expect(screen.getByLabelText('Import')).toBeOnTheScreen();
});

test('the app switcher shows a cover', async () => {
  await renderApp();

  act(() => {
    AppState.currentState = 'inactive';
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('inactive');
  });

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});
