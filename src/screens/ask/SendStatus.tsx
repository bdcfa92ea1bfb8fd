import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { formatDate } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import type { Navigation } from '../../navigation/routes';
import { selectResetsAt } from '../../store/entitlementSelectors';
import { useAppStore } from '../../store/hooks';
import type { SendBlocker } from '../../store/sendBlocker';
import { Info, WifiOff } from '../../theme/icons';
import type { AskRoute } from '../../types/chat';

const RETRYABLE_CODES = ['unchecked', 'network', 'timeout', 'unavailable', 'rate-limit'];

type SendStatusProps = { blocker: SendBlocker | null; route: AskRoute; onRetry: () => void };

/** Says why Send is disabled, or why the last one failed, and what to do about it. */
export function SendStatus({ blocker, route, onRetry }: SendStatusProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const errorCode = useAppStore('chat', (state) => state.errorCode);
  const resetsAt = useAppStore('entitlement', (state) => selectResetsAt(state));
  const plansButton = (
    <Button
      label={getText('chat.seePlans')}
      variant="secondary"
      onPress={() => navigation.navigate('Plans')}
    />
  );
  const keyButton = (
    <Button
      label={getText('chat.useOwnKey')}
      variant="secondary"
      onPress={() => navigation.navigate('Providers')}
    />
  );

  if (blocker) {
    const message = getText(`chat.blockers.${blocker}`, {
      date: resetsAt ? formatDate(resetsAt) : '',
    });
    if (blocker !== 'freePlan')
      return <Banner message={message} icon={blocker === 'offline' ? WifiOff : undefined} />;
    return (
      <Banner message={message} tone="neutral" icon={Info}>
        {plansButton}
        {keyButton}
      </Banner>
    );
  }
  if (!errorCode) return null;

  function renderRemedy(code: string): ReactElement | undefined {
    if (code === 'no-plan') return plansButton;
    if (code === 'invalid-key' || code === 'not-configured') return keyButton;
    return RETRYABLE_CODES.includes(code) ? (
      <Button label={getText('common.retry')} variant="secondary" onPress={onRetry} />
    ) : undefined;
  }
  const isRelayTimeout = errorCode === 'timeout' && route === 'relay';
  return (
    <Banner
      tone="error"
      message={getText(isRelayTimeout ? 'chat.relayTimeout' : `chat.errors.${errorCode}`, {
        name: getText(`chat.routes.${route}`),
      })}
    >
      {renderRemedy(errorCode)}
    </Banner>
  );
}
