import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { PlanCard } from '../components/plans/PlanCard';
import { useEntitlement } from '../components/plans/useEntitlement';
import { Banner } from '../components/ui/Banner';
import { Label } from '../components/ui/Label';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { getText } from '../i18n/getText';
import { selectStatus } from '../store/entitlementSelectors';
import { CreditCard, RotateCcw } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { purchasePlan, restorePurchases, retryVerification } from './flows/planFlows';
import { useFlow } from './flows/useFlow';

export function PlansScreen(): ReactElement {
  const runFlow = useFlow();
  const entitlement = useEntitlement();
  const status = selectStatus(entitlement);
  return (
    <Screen title={getText('plans.title')}>
      <ScrollView contentContainerStyle={[LAYOUT.list, { gap: 12 }]}>
        <Label color="textMuted">{getText('plans.intro')}</Label>
        {status === 'expired' && <Banner message={getText('plans.statusMessages.expired')} />}
        {(['free', 'personal', 'pro'] as const).map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            entitlement={entitlement}
            onBuy={(paidPlan) => runFlow(purchasePlan, paidPlan)}
            onRetryVerification={() => runFlow(retryVerification)}
          />
        ))}
        <Section note={getText('plans.terms')}>
          <Row
            icon={RotateCcw}
            title={getText('plans.restore')}
            onPress={() => runFlow(restorePurchases)}
          />
          {status !== 'none' && (
            <Row
              icon={CreditCard}
              title={getText('plans.manage')}
              onPress={() => runFlow(({ services }) => services.system.openSubscriptionSettings())}
            />
          )}
        </Section>
      </ScrollView>
    </Screen>
  );
}
