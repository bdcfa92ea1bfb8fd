import {
  selectPlan,
  selectQuestionsLeft,
  selectResetsAt,
  selectStatus,
} from '../../src/store/entitlementSelectors';

const RESETS_AT = '2030-02-28T12:00:00+00:00';
const EXPIRES_AT = '2030-03-10T12:00:00+00:00';
const resetTime = Date.parse(RESETS_AT);
const expiryTime = Date.parse(EXPIRES_AT);

const buildEntitlement = (questionsUsed = 20) => ({
  pendingPlan: null,
  subscription: {
    plan: 'personal',
    questionsUsed,
    questionLimit: 50,
    resetsAt: RESETS_AT,
    expiresAt: EXPIRES_AT,
  },
});

it.each([
  [expiryTime - 1, 'personal', 'active'],
  [expiryTime, 'free', 'expired'],
])('holds a paid plan until its paid period ends (%d)', (now, plan, status) => {
  const entitlement = buildEntitlement();

  expect([selectPlan(entitlement, now), selectStatus(entitlement, now)]).toEqual([plan, status]);
});

it.each([
  ['before the reset', resetTime - 1, 30],
  ['after the reset', resetTime, 50],
  ['after the expiry', expiryTime, 0],
])('counts the questions left %s', (_period, now, expectedCount) => {
  expect(selectQuestionsLeft(buildEntitlement(), now)).toBe(expectedCount);
});

it('has no questions left after a downgrade below the usage', () => {
  expect(selectQuestionsLeft(buildEntitlement(120), resetTime - 1)).toBe(0);
});

it('gives the reset date only while it is in the future', () => {
  expect(selectResetsAt(buildEntitlement(), resetTime - 1)).toBe(RESETS_AT);
  expect(selectResetsAt(buildEntitlement(), resetTime)).toBeNull();
});
