import { screen } from '@testing-library/react-native';
import { pressControl, pressControls, renderApp, typeText } from '../../test/renderApp';

test('Undo brings a removed value back', async () => {
  await renderApp();
  await pressControls('Settings', 'Always cover', 'Add a value');
  await typeText('Value', 'Project Heron');
  await pressControls('Save', 'Remove Project Heron');
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();

  await pressControl('Undo');
  expect(screen.getByText('Project Heron')).toBeOnTheScreen();
});
