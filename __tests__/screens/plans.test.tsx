import { screen } from '@testing-library/react-native';
import { pressControl, pressControls, renderApp } from '../../test/renderApp';

test('after a purchase, Home shows the plan and the questions left', async () => {
  await renderApp();
  await pressControls('Free plan', 'Buy Pro', 'Back');
  expect(screen.getByLabelText('Pro plan')).toHaveTextContent(/200 questions left/);
});

test.each([
  ['cancel', 'Purchase canceled. You weren’t charged.'],
  ['fail', 'The store couldn’t complete that. Try again.'],
])('billing mode %s is explained', async (mode, message) => {
  const { billing } = await renderApp();
  billing.setMode(mode);
  await pressControls('Free plan', 'Buy Personal');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a purchase is pending until the relay has verified it', async () => {
  const { relay } = await renderApp();
  relay.setMode('500');
  await pressControls('Free plan', 'Buy Personal');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  relay.setMode('answer');
  await pressControl('Check again');
  await pressControl('Back');
  expect(screen.getByLabelText('Personal plan')).toBeOnTheScreen();
});
