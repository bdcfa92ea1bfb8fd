export const settings = {
  sections: {
    plan: 'Plan',
    covering: 'What gets covered',
    otherAi: 'Other AI services',
    security: 'Security',
    appearance: 'Appearance',
    about: 'About',
  },
  providers: 'Direct providers',
  providersNote:
    'Off by default. With your own key, Send goes straight to that provider, which bills you. Changing these sends nothing.',
  provider: { providerA: 'Use my OpenAI key', providerB: 'Use my Anthropic key' },
  keyLabel: '{name} API key',
  removeKey: 'Remove key',
  allowCopy: 'Allow copying protected text',
  allowCopyHint: 'For any other AI app. Covered values are never copied.',
  appLock: 'App lock',
  appLockHint: 'Ask for biometrics or your passcode',
  noPasscodeTitle: 'Set a passcode first',
  noPasscodeMessage:
    'App lock uses your phone’s own passcode or biometrics. Set one up in the system settings.',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  erase: 'Erase all files',
  eraseNote:
    'Files are kept on this phone only, and are left out of backups. Clearing the app’s data or uninstalling it erases them.',
  eraseTitle: 'Erase all files?',
  eraseMessage: 'Every saved file and the batch in progress are deleted. This can’t be undone.',
  eraseConfirm: 'Erase everything',
  erased: 'All files erased',
  introduction: 'How Inkover works',
  licenses: 'Open-source licences',
  dataCredits:
    'Inkover includes PP-OCRv4 (Apache 2.0) and PDFium (BSD). Its own models learned from the Text Anonymization Benchmark, Universal NER English EWT, WNUT 2017, the Broad Twitter Corpus, CrossNER, Re-DocRED, WikiGold, SEC filings, usaddress, GloVe, WordNet, spaCy’s word statistics, GeoNames, SCOWL, Faker, the drug-named-entity-recognition list, and US government name lists.',
};

export const lists = {
  subtitle: 'Encrypted on this phone',
  alwaysCover: {
    title: 'Always cover',
    hint: 'Words to cover in every document, such as a project name.',
    added: 'Added to Always cover',
  },
  neverCover: {
    title: 'Never cover',
    hint: 'Whole values that start as shown, such as your own firm’s name.',
    added: 'Added to Never cover',
  },
  count: { one: '1 value', other: '{count} values' },
  emptyTitle: 'Nothing here yet',
  add: 'Add a value',
  valueLabel: 'Value',
  tooShort: 'That is too short. Use at least 2 letters or 3 digits.',
  remove: 'Remove {value}',
  removed: 'Value removed',
};

export const specialists = {
  title: 'Specialists',
  names: { none: 'None', insurance: 'Insurance', veterinary: 'Veterinary' },
  hints: {
    none: 'A specialist also covers the private fields of its own trade.',
    insurance: 'Also covers policy, claim and member numbers, VINs, plates and loss details.',
    veterinary: 'Also covers pet names, microchips, tags, and patient and prescription numbers.',
  },
  downloadTitle: 'Download the {name} specialist?',
  downloadMessage: 'It takes {size}, and then runs on your phone. No document is sent.',
  clearedMessage: 'Your phone removed it to free up space. It takes {size} to download again.',
  download: 'Download',
  downloadOne: 'Download {name}',
  deleteOne: 'Delete {name}',
  pause: 'Pause download',
  resume: 'Resume download',
  cancel: 'Cancel download',
  checking: 'Checking…',
  stillDownloading: 'The {name} specialist is still downloading.',
  states: {
    absent: 'Not downloaded',
    downloading: '{percent}% of {size}',
    paused: 'Paused at {percent}% of {size}',
    ready: 'Ready · {size}',
  },
  errors: {
    'not-configured': 'This build has no download server.',
    network: 'There is no connection. Try again when you are online.',
    unavailable: 'The server isn’t answering. Try again later.',
    'no-space': 'Your phone doesn’t have enough free space.',
    corrupt: 'The download was damaged. Try again.',
  },
  checkForUpdates: 'Check for updates',
  upToDate: 'Your specialists are up to date.',
};

export const privacy = {
  title: 'What leaves this phone',
  sections: { leaves: 'Only when you choose', stays: 'Never', caution: 'Good to know' },
  topics: {
    send: {
      title: 'The text you see before Send',
      hint: 'Covered values travel as placeholders. Anything you left shown travels as it is.',
    },
    relay: {
      title: 'Who receives it',
      hint: 'Inkover’s relay passes it to OpenAI and keeps none of it. With your own key, it goes straight to that provider, under their terms.',
    },
    purchase: {
      title: 'Your store receipt',
      hint: 'With a random id for this install, to verify your plan and count your questions.',
    },
    download: {
      title: 'A request for a specialist',
      hint: 'When you download one or check for updates.',
    },
    share: {
      title: 'What you export, print or copy',
      hint: 'It goes only where you send it. Inkover warns you before an original leaves.',
    },
    documents: {
      title: 'Your files and the key to your placeholders',
      hint: 'They are encrypted here, and left out of backups and cloud sync.',
    },
    tracking: {
      title: 'Analytics',
      hint: 'There are none. There is no account either, and chats aren’t saved.',
    },
    limits: {
      title: 'Your review matters',
      hint: 'Inkover can miss a value, and details that stay visible can still point to a person. Look before you approve.',
    },
  },
};
