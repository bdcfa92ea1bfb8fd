import { formatDay, joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import {
  selectFreeDocumentsLeft,
  selectPlan,
  selectQuestionsLeft,
  selectResetsAt,
} from '../../store/entitlementSelectors';
import type { Entitlement } from '../../types/entitlement';

export function describeAllowance(entitlement: Entitlement): string {
  if (selectPlan(entitlement) === 'free') {
    return getText('plans.documentsLeft', { count: selectFreeDocumentsLeft(entitlement) });
  }
  const resetsAt = selectResetsAt(entitlement);
  return joinDetails(
    getText('plans.questionsLeft', { count: selectQuestionsLeft(entitlement) }),
    resetsAt && getText('plans.resets', { date: formatDay(resetsAt) }),
  );
}
