import { screen } from '@testing-library/react-native';
import { createTextFile, LETTER_FILE } from '../../test/fakeEngine';
import { launchRuntime } from '../../test/launchRuntime';
import {
  getPreviewText,
  pressControl,
  pressControls,
  renderApp,
  typeText,
} from '../../test/renderApp';

let services;

beforeEach(async () => {
  const app = await launchRuntime();
  await app.saveFile(LETTER_FILE);
  await app.saveFile(createTextFile('Café memo', 'Daniel Okafor leads Project Heron.'));
  await app.stores.valueLists
    .getState()
    .addValue('alwaysCover', { type: 'other', value: 'Project Heron' });
  services = await renderApp(app.services);
  await pressControl('Files');
});

test('the search filters titles, without regard to case or accents', async () => {
  await typeText('Search titles', ' CAFE ');
  expect(screen.getAllByLabelText(/^(Letter|Café memo)$/)).toHaveLength(1);
  expect(screen.getByLabelText('Café memo')).toBeOnTheScreen();
});

test('selected files start one chat, with shared placeholders', async () => {
  await pressControls('Select', 'Letter', 'Café memo', 'New chat');
  await screen.findByLabelText('Send');
  expect(getPreviewText()).toMatch(/\[NAME_2\] owes[^]*\[NAME_2\] leads/);
});

test('Select all takes only the files that the search shows', async () => {
  await typeText('Search titles', 'memo');
  await pressControls('Select', 'Select all');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a deleted file leaves the list', async () => {
  await pressControls('Letter', 'More', 'Delete', 'Delete');
  await screen.findByLabelText('Café memo');
  expect(screen.queryByLabelText('Letter')).not.toBeOnTheScreen();
});

test('an export stops at an always-cover value that was listed after the save', async () => {
  await pressControls('Café memo', 'Export redacted');
  expect(screen.getByText('A covered value is still visible')).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});
