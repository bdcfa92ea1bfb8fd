import type { Outgoing } from '../engine/chat/outgoingText';
import { MAX_OUTGOING_CHARACTERS, MAX_QUESTION_CHARACTERS } from '../engine/limits';
import type { AskRoute } from '../types/chat';
import type { Entitlement } from '../types/entitlement';
import { selectPlan, selectQuestionsLeft } from './entitlementSelectors';

export type SendBlocker = 'offline' | 'freePlan' | 'quotaUsed' | 'textTooLong' | 'questionTooLong';

type SendConditions = {
  isOnline: boolean;
  route: AskRoute;
  entitlement: Entitlement;
  outgoing: Outgoing;
  typedQuestion: string;
};

export function findSendBlocker({
  isOnline,
  route,
  entitlement,
  outgoing,
  typedQuestion,
}: SendConditions): SendBlocker | null {
  if (!isOnline) return 'offline';
  if (route === 'relay' && selectPlan(entitlement) === 'free') return 'freePlan';
  if (route === 'relay' && selectQuestionsLeft(entitlement) === 0) return 'quotaUsed';
  if (outgoing.text.length > MAX_OUTGOING_CHARACTERS) return 'textTooLong';
  const questionLength = Math.max(typedQuestion.trim().length, outgoing.question.length);
  return questionLength > MAX_QUESTION_CHARACTERS ? 'questionTooLong' : null;
}
