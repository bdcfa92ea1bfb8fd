import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTextFile, LETTER_TEXT } from '../../test/fakeEngine';
import {
  getPreviewText,
  getStoredEntitlement,
  getTextContent,
  openReview,
  pressControls,
  renderApp,
  typeText,
} from '../../test/renderApp';

test('two quick taps on Approve count once', async () => {
  const services = await renderApp();
  await openReview(services);
  const button = screen.getByLabelText('Approve');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(getStoredEntitlement(services).freeUsed).toBe(1);
});

test('a page with no readable text asks for a look before Approve', async () => {
  await openReview(await renderApp(), createTextFile('Scan', LETTER_TEXT, 'A 3'));
  await pressControls('Approve', 'Show page 2');

  expect(screen.getByText(/No readable text on this page/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Approve')).toBeOnTheScreen();
});

describe('with three pages', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openReview(
      services,
      createTextFile('Lease', LETTER_TEXT, LETTER_TEXT, 'The rent is due monthly'),
    );
  });

  test('the search keeps its query after a match was opened', async () => {
    await pressControls('Search');
    await typeText('Word or number', 'rent');
    await pressControls(/^The rent is due/, 'Done', 'Search');
    expect(screen.getByLabelText('Word or number')).toHaveDisplayValue('rent');
  });

  test.each([
    ['3', 'Page 3 of 3'],
    ['4', 'Type a number from 1 to 3.'],
  ])('going to page %s of the export preview shows %j', async (number, expectedText) => {
    await pressControls('More', 'Preview export', 'Page 1 of 3');
    await typeText('Page number', number);
    await pressControls('Open');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['Export redacted', 'Save to Files'])('%s shows its progress', async (label) => {
    services.engine.loadTypeface = () => new Promise(() => {});
    await pressControls('Approve', label);
    expect(await screen.findByLabelText('Page 1 of 3')).toHaveAccessibilityValue({ now: 33 });
  });
});

test.each([
  ['a type', ['Redact Names'], 'Maria Lopez pays Priya Raman for Maria Lopez'],
  ['a value', ['Redact Maria Lopez'], 'Maria Lopez pays [NAME_1] for Maria Lopez'],
  [
    'an occurrence',
    ['Maria Lopez, 2 times', 'Redact Maria Lopez, occurrence 2, page 1'],
    '[NAME_1] pays [NAME_2] for Maria Lopez',
  ],
])('the list has a toggle for %s', async (_, labels, expectedText) => {
  await openReview(
    await renderApp(),
    createTextFile('Memo', 'Maria Lopez pays Priya Raman for Maria Lopez'),
  );

  await pressControls('Private values', ...labels, 'Back', 'Approve', 'Ask AI');

  expect(getPreviewText()).toBe(expectedText);
});

test.each([
  ['the page', []],
  ['a selected value', ['Maria Lopez, Redacted']],
  ['a menu', ['More']],
  ['the list', ['Private values', 'Maria Lopez, once']],
  ['the search', ['Search']],
])('every control of %s has a role and a label', async (_, labels) => {
  await openReview(await renderApp(), createTextFile('Letter', LETTER_TEXT, 'Second page'));
  await pressControls(...labels);

  const controls = screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      props.accessible !== false &&
      !props['aria-hidden'] &&
      (props.onClick || props.onPress),
  );
  const descriptions = controls.map((control) => ({
    role: control.props.role ?? control.props.accessibilityRole,
    label:
      control.props.accessibilityLabel ?? control.props['aria-label'] ?? getTextContent(control),
  }));

  expect(descriptions.length).toBeGreaterThan(5);
  expect(descriptions.filter(({ role, label }) => !role || !label)).toEqual([]);
});
