import { FREE_DOCUMENT_ALLOWANCE } from '../../engine/limits';
import { MONTHLY_QUESTIONS } from '../../types/entitlement';

export const plans = {
  title: 'Plans',
  intro: 'Every plan finds and covers the same private values, on your phone.',
  names: { free: 'Free', personal: 'Personal', pro: 'Pro' },
  planTitle: '{name} plan',
  /** One feature a line. */
  features: {
    free: `${FREE_DOCUMENT_ALLOWANCE} documents with every feature\nAsk AI with your own provider key`,
    personal: `Unlimited documents\n${MONTHLY_QUESTIONS.personal} AI questions a month\nNamed boxes on personal tax forms`,
    pro: `Everything in Personal\n${MONTHLY_QUESTIONS.pro} AI questions a month\nThe full tax pack, with schedules and business returns`,
  },
  current: 'Your plan',
  pending: 'Pending',
  buy: 'Buy {name}',
  terms:
    'The store shows the price before you pay. Plans renew monthly until you cancel. There is no trial.',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  contactingStore: 'Waiting for the store…',
  verifying: 'Verifying your purchase…',
  checkAgain: 'Check again',
  documentsLeft: `{count} of ${FREE_DOCUMENT_ALLOWANCE} free documents left`,
  questionsLeft: { one: '1 question left', other: '{count} questions left' },
  resets: 'resets {date}',
  statusHints: { pending: 'Purchase pending', expired: 'Subscription ended' },
  statusMessages: {
    pending:
      'The store has confirmed your purchase, but it isn’t verified yet. Inkover tries again each time it opens.',
    expired: 'Your subscription has ended. Your saved files are still here.',
  },
  results: {
    active: 'Your plan is active.',
    pending: 'Your purchase isn’t verified yet.',
    expired: 'That subscription has ended.',
    rejected: 'The store didn’t recognize this purchase.',
    canceled: 'Purchase canceled. You weren’t charged.',
    failed: 'The store couldn’t complete that. Try again.',
    unavailable: 'Purchases are unavailable in this build.',
    'not-found': 'This store account has no Inkover subscription.',
  },
};
