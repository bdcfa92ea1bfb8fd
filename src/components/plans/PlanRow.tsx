import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import type { Navigation } from '../../navigation/routes';
import { selectPlan, selectStatus } from '../../store/entitlementSelectors';
import { BadgeCheck, Gift } from '../../theme/icons';
import { Row } from '../ui/Row';
import { describeAllowance } from './describeAllowance';
import { useEntitlement } from './useEntitlement';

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
