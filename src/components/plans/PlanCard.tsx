import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { selectPlan } from '../../store/entitlementSelectors';
import { Check } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { Entitlement, PaidPlan, Plan } from '../../types/entitlement';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';
import { describeAllowance } from './describeAllowance';

type PlanCardProps = {
  plan: Plan;
  entitlement: Entitlement;
  onBuy: (plan: PaidPlan) => void;
  onRetryVerification: () => void;
};

export function PlanCard({
  plan,
  entitlement,
  onBuy,
  onRetryVerification,
}: PlanCardProps): ReactElement {
  const { primary } = usePalette();
  const name = getText(`plans.names.${plan}`);
  const isCurrent = selectPlan(entitlement) === plan;
  const isPending = entitlement.pendingPlan === plan;
  return (
    <Card style={[styles.card, isCurrent && { borderWidth: 1.5, borderColor: primary }]}>
      <View style={LAYOUT.row}>
        <Label role="heading" variant="title" style={LAYOUT.fill}>
          {name}
        </Label>
        {isCurrent && <Badge text={getText('plans.current')} tone="primary" />}
        {isPending && <Badge text={getText('plans.pending')} tone="warning" />}
      </View>
      {getText(`plans.features.${plan}`)
        .split('\n')
        .map((feature) => (
          <View key={feature} style={LAYOUT.row}>
            <Icon icon={Check} color="primary" size={16} />
            <Label style={LAYOUT.fill}>{feature}</Label>
          </View>
        ))}
      {isCurrent && (
        <Label variant="caption" color="textMuted">
          {describeAllowance(entitlement)}
        </Label>
      )}
      {isPending && (
        <Banner message={getText('plans.statusMessages.pending')}>
          <Button
            label={getText('plans.checkAgain')}
            variant="secondary"
            onPress={onRetryVerification}
          />
        </Banner>
      )}
      {plan !== 'free' && !isCurrent && !isPending && (
        <Button label={getText('plans.buy', { name })} onPress={() => onBuy(plan)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, padding: 16 } });
