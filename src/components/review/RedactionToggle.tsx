import type { ReactElement } from 'react';
import { getText } from '../../i18n/getText';
import { useApp } from '../../store/hooks';
import { Eye, EyeOff } from '../../theme/icons';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

export const REDACTION_STATES = {
  redacted: { tone: 'error', icon: EyeOff },
  shown: { tone: 'primary', icon: Eye },
  mixed: { tone: 'warning', icon: Eye },
} as const;

export type RedactionState = keyof typeof REDACTION_STATES;

export function getRedactionState(items: { redacted: boolean }[]): RedactionState {
  if (items.every((item) => item.redacted)) return 'redacted';
  return items.some((item) => item.redacted) ? 'mixed' : 'shown';
}

type RedactionToggleProps = {
  subject: string;
  state: RedactionState;
  onChange: (redacted: boolean) => void;
};

/** From a mixed state, a press covers everything. */
export function RedactionToggle({ subject, state, onChange }: RedactionToggleProps): ReactElement {
  const { system } = useApp().services;
  return (
    <Touchable
      role="switch"
      aria-checked={state === 'redacted'}
      label={getText('review.toggleLabel', { subject })}
      onPress={() => {
        system.playHaptic();
        onChange(state !== 'redacted');
      }}
    >
      <Badge {...REDACTION_STATES[state]} text={getText(`review.states.${state}`)} isOutlined />
    </Touchable>
  );
}
