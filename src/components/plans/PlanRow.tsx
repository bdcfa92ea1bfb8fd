import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDay, joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import type { Navigation } from '../../navigation/routes';
import {
  selectFreeDocumentsLeft,
  selectPlan,
  selectQuestionsLeft,
  selectResetsAt,
  selectStatus,
} from '../../store/entitlementSelectors';
import { useAppStore } from '../../store/hooks';
import { BadgeCheck, Gift } from '../../theme/icons';
import type { Entitlement } from '../../types/entitlement';
import { Row } from '../ui/Row';
import { useAppStateStatus } from '../ui/useAppStateStatus';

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

/** Also updates on a return to the foreground, since a period can end while the app is away. */
export function useEntitlement(): Entitlement {
  useAppStateStatus();
  return useAppStore('entitlement', (state) => state);
}

export function PlanRow(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const entitlement = useEntitlement();
  const plan = selectPlan(entitlement);
  const status = selectStatus(entitlement);
  const needsAttention = status === 'pending' || status === 'expired';
  return (
    <Row
      icon={plan === 'free' ? Gift : BadgeCheck}
      tone={needsAttention ? 'warning' : 'primary'}
      title={getText('plans.planTitle', { name: getText(`plans.names.${plan}`) })}
      hint={joinDetails(
        needsAttention && getText(`plans.statusHints.${status}`),
        describeAllowance(entitlement),
      )}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
