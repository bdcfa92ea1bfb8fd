export const valueTypes = {
  name: { one: 'Name', other: 'Names' },
  ssn: { one: 'SSN', other: 'Social security numbers' },
  account: { one: 'Account', other: 'Account numbers' },
  address: { one: 'Address', other: 'Addresses' },
  phone: { one: 'Phone', other: 'Phone numbers' },
  email: { one: 'Email', other: 'Email addresses' },
  date: { one: 'Date', other: 'Dates' },
  other: { one: 'Other', other: 'Other values' },
};

export const review = {
  states: { redacted: 'Redacted', shown: 'Shown', mixed: 'Some shown' },
  toggleLabel: 'Redact {subject}',
  redactedCount: '{count} redacted',
  shownCount: '{count} shown',
  pageTab: 'Page {number}, {count} redacted',
  values: 'Private values',
  times: { one: 'once', other: '{count} times' },
  occurrence: '{subject}, occurrence {index}, page {number}',
  seeOnPage: 'See on page {number}',
  birthDatesKept: 'Birth dates stay redacted. Show one with its own switch.',
  noValuesTitle: 'Nothing private was found',
  noValuesHint: 'Check the pages yourself. Tap a word or draw a box to cover it.',
  textPane: 'Page text',
  noText: 'No readable text on this page. Look at it, and draw a box over anything private.',
  uncertain: {
    one: '1 word was hard to read. It is marked in amber.',
    other: '{count} words were hard to read. They are marked in amber.',
  },
  area: 'Covered area',
  draw: 'Draw a box',
  drawHint: 'Drag over what you want to cover',
  cover: 'Cover',
  extendHint: 'Tap the next word to add it',
  repeatsCovered: {
    one: 'Also covered in 1 other place',
    other: 'Also covered in {count} other places',
  },
  showAll: 'Show all {count}',
  coverAll: 'Redact all {count}',
  listHint: 'Here and in future documents',
  changeType: 'Change type',
  deleteCover: 'Delete this cover',
  preview: 'Preview export',
  previewHint: 'Exactly as the PDF will look',
  export: 'Export',
  saved: 'Saved',
  nextDocument: 'Review the next document',
};

export const search = {
  title: 'Search',
  label: 'Word or number',
  hitCount: { one: '1 match', other: '{count} matches' },
  coverAll: 'Cover all',
  emptyTitle: 'Find and cover',
  emptyHint: 'Look for anything that should stay private, then cover every match at once.',
  noHitsTitle: 'No matches',
  noHitsHint: 'Try a shorter part of it. A scan can be misread.',
};

export const approval = {
  approve: 'Approve',
  approveFirstTitle: 'Approve first?',
  approveFirstMessage:
    'Approving says that you have checked what is covered. Not approved yet:\n{titles}',
  approveAndContinue: 'Approve and continue',
  unfinishedTitle: 'Redact everything first',
  unfinishedMessage: 'Redact or delete these documents, so that none is left out:\n{titles}',
  allowanceUsed: 'Your two free documents are used. Choose a plan to approve more.',
  unreadableTitle: {
    one: 'Page {numbers} has no readable text',
    other: 'Pages {numbers} have no readable text',
  },
  unreadableMessage:
    'Inkover can’t find private values in what it can’t read. Take a look before you approve {title}.',
  showPage: 'Show page {number}',
  checked: 'I’ve checked, approve',
  leakTitle: 'A covered value is still visible',
  leakMessage: 'You cover this elsewhere, but here it would go out as it is:\n{values}',
  coverIt: 'Cover it',
  keepVisible: 'Keep it visible',
};
