import { View } from 'react-native';
import { getText } from '../../i18n/getText';
import type { LucideIcon } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Button, type ButtonVariant } from '../ui/Button';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet, type SheetHeading, showSheet } from './Sheet';

type Choice<T> = { value: T; label: string; variant?: ButtonVariant };

/** Resolves to `null` when the user dismisses it. */
export function askChoice<const T>({
  choices,
  dismissLabel = getText('common.cancel'),
  ...heading
}: SheetHeading & { choices: (Choice<T> | false)[]; dismissLabel?: string }): Promise<T | null> {
  return showSheet((close) => (
    <Sheet {...heading} onDismiss={() => close(null)}>
      <View style={LAYOUT.stack}>
        {choices.map(
          (choice) =>
            choice && (
              <Button
                key={choice.label}
                label={choice.label}
                variant={choice.variant}
                onPress={() => close(choice.value)}
              />
            ),
        )}
        <Button
          label={dismissLabel}
          variant={choices.length > 0 ? 'plain' : 'primary'}
          onPress={() => close(null)}
        />
      </View>
    </Sheet>
  ));
}

export async function askConfirmation({
  confirmLabel,
  isDestructive,
  ...heading
}: SheetHeading & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    (await askChoice({ ...heading, choices: [{ value: true, label: confirmLabel, variant }] })) ??
    false
  );
}

export async function showMessage(heading: SheetHeading): Promise<void> {
  await askChoice({ ...heading, choices: [], dismissLabel: getText('common.ok') });
}

export type MenuItem = {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  onSelect: () => unknown;
};

/** Resolves when the selected item's action has finished. `false` items are left out. */
export async function showMenu(title: string, items: (MenuItem | false)[]): Promise<void> {
  const action = await showSheet<MenuItem['onSelect'] | null>((close) => (
    <Sheet title={title} onDismiss={() => close(null)}>
      <Section>
        {items
          .filter((item) => item !== false)
          .map(({ onSelect, ...content }, index) => (
            <Row key={index} {...content} trailing={false} onPress={() => close(onSelect)} />
          ))}
      </Section>
      <Button label={getText('common.cancel')} variant="plain" onPress={() => close(null)} />
    </Sheet>
  ));
  await action?.();
}
