import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { askText, type ParsedInput, parseRequiredText } from '../components/overlay/textPrompt';
import { describeValue } from '../components/review/describeValue';
import { Button, IconButton } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Label } from '../components/ui/Label';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Card } from '../components/ui/Section';
import { isMatchableValue } from '../engine/review/valueLists';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { ListChecks, ListX, Plus, Trash2 } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { type FlowContext, useFlow } from './flows/useFlow';
import { addListedValue, removeListedValue } from './flows/valueListFlows';

function parseListedValue(text: string): ParsedInput<string> {
  const result = parseRequiredText(text);
  return 'value' in result && !isMatchableValue(result.value)
    ? { error: getText('lists.tooShort') }
    : result;
}

export function ValueListScreen({ route }: ScreenProps<'ValueList'>): ReactElement {
  const { listName } = route.params;
  const runFlow = useFlow();
  const values = useAppStore('valueLists', (state) => state.lists[listName]);
  const title = getText(`lists.${listName}.title`);
  const hint = getText(`lists.${listName}.hint`);

  async function addValue(context: FlowContext): Promise<void> {
    const value = await askText({
      title,
      field: { label: getText('lists.valueLabel'), maxLength: 200 },
      confirmLabel: getText('common.save'),
      parseInput: parseListedValue,
    });
    if (value) await addListedValue(context, listName, { type: 'other', value });
  }

  return (
    <Screen
      title={title}
      subtitle={getText('lists.subtitle')}
      footer={<Button icon={Plus} label={getText('lists.add')} onPress={() => runFlow(addValue)} />}
    >
      <FlatList
        data={values}
        keyExtractor={({ value }) => value}
        contentContainerStyle={LAYOUT.list}
        ListHeaderComponent={values.length > 0 ? <Label color="textMuted">{hint}</Label> : null}
        ListEmptyComponent={
          <EmptyState
            icon={listName === 'alwaysCover' ? ListChecks : ListX}
            title={getText('lists.emptyTitle')}
            hint={hint}
          />
        }
        renderItem={({ item }) => (
          <Card>
            <Row
              title={describeValue(item)}
              trailing={
                <IconButton
                  icon={Trash2}
                  label={getText('lists.remove', { value: describeValue(item) })}
                  onPress={() => runFlow(removeListedValue, listName, item)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
