import { type ReactElement, useState } from 'react';
import { getText } from '../../i18n/getText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { Sheet, type SheetHeading, showSheet } from './Sheet';

export type ParsedInput<T> = { value: T } | { error: string };

type PromptOptions<T> = SheetHeading & {
  field: TextFieldProps;
  confirmLabel: string;
  parseInput: (text: string) => ParsedInput<T>;
};

function TextPrompt<T>({
  field: { defaultValue = '', ...field },
  confirmLabel,
  parseInput,
  onClose,
  ...heading
}: PromptOptions<T> & { onClose: (value: T | null) => void }): ReactElement {
  const [text, setText] = useState(defaultValue);
  const [error, setError] = useState(field.error);

  function submitText(): void {
    const result = parseInput(text);
    if ('error' in result) setError(result.error);
    else onClose(result.value);
  }

  return (
    <Sheet {...heading} hasInput={text !== defaultValue} onDismiss={() => onClose(null)}>
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button
          label={getText('common.cancel')}
          variant="secondary"
          onPress={() => onClose(null)}
        />
        <Button label={confirmLabel} onPress={submitText} />
      </ButtonRow>
    </Sheet>
  );
}

/** Resolves to `null` when the user cancels. */
export function askText<T>(options: PromptOptions<T>): Promise<T | null> {
  return showSheet((close) => <TextPrompt {...options} onClose={close} />);
}

export function parseRequiredText(text: string): ParsedInput<string> {
  const value = text.replace(/\s+/g, ' ').trim();
  return value ? { value } : { error: getText('common.required') };
}
