import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DocumentChips } from '../components/chat/DocumentChips';
import { ProtectedTextList } from '../components/chat/ProtectedText';
import { askConfirmation, showMenu } from '../components/overlay/dialogs';
import { useEntitlement } from '../components/plans/useEntitlement';
import { IconButton } from '../components/ui/Button';
import { Label } from '../components/ui/Label';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { joinDetails } from '../i18n/format';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { selectPlan, selectQuestionsLeft } from '../store/entitlementSelectors';
import { useApp, useAppStore } from '../store/hooks';
import { findSendBlocker } from '../store/sendBlocker';
import { ClipboardPaste, Copy, Ellipsis, FolderLock, Route } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import type { AskRoute } from '../types/chat';
import { AnswerList } from './ask/AnswerList';
import { QuestionComposer } from './ask/QuestionComposer';
import { copyOutgoingText, pasteAnswer, saveChatDocuments } from './flows/chatFlows';
import { type FlowContext, useFlow } from './flows/useFlow';

export function AskScreen({ navigation }: ScreenProps<'Ask'>): ReactElement | null {
  const runFlow = useFlow();
  const { system } = useApp().services;
  const { session, origin, question, isSending, endChat } = useAppStore('chat', (state) => state);
  const settings = useAppStore('settings', (state) => state.settings);
  const entitlement = useEntitlement();
  const [isOnline, setIsOnline] = useState(true);
  const [chosenRoute, setChosenRoute] = useState<AskRoute>();
  const [view, setView] = useState<'outgoing' | 'answers'>('outgoing');
  const turnCount = session?.turns.length ?? 0;

  useEffect(() => system.subscribeToConnectivity(setIsOnline), [system]);
  useEffect(() => endChat, [endChat]);
  useEffect(
    () => setView(isSending || turnCount > 0 ? 'answers' : 'outgoing'),
    [isSending, turnCount],
  );
  usePreventRemove(turnCount > 0 || question.trim() !== '', async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: getText('chat.leaveTitle'),
      message: getText('chat.leaveMessage'),
      confirmLabel: getText('chat.leave'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  if (!session) return null;

  const directRoutes = (['providerA', 'providerB'] as const).filter((id) => settings[id]);
  const routes: AskRoute[] =
    selectPlan(entitlement) === 'free' ? [...directRoutes, 'relay'] : ['relay', ...directRoutes];
  const route = routes.find((candidate) => candidate === chosenRoute) ?? routes[0];
  const blocker = findSendBlocker({
    isOnline,
    route,
    entitlement,
    outgoing: session.outgoing,
    typedQuestion: question,
  });

  const showChatMenu = (context: FlowContext): Promise<void> =>
    showMenu(getText('chat.title'), [
      ...routes
        .filter((other) => other !== route && !isSending)
        .map((other) => ({
          icon: Route,
          title: getText('chat.useRoute', { name: getText(`chat.routes.${other}`) }),
          onSelect: () => setChosenRoute(other),
        })),
      origin === 'batch' && {
        icon: FolderLock,
        title: getText('exporting.save'),
        onSelect: () => saveChatDocuments(context),
      },
      { icon: Copy, title: getText('exporting.copy'), onSelect: () => copyOutgoingText(context) },
      {
        icon: ClipboardPaste,
        title: getText('chat.pasteAnswer'),
        hint: getText('chat.pasteHint'),
        onSelect: () => pasteAnswer(context),
      },
    ]);

  return (
    <Screen
      title={getText('chat.title')}
      subtitle={joinDetails(
        getText('chat.via', { name: getText(`chat.routes.${route}`) }),
        route === 'relay'
          ? getText('plans.questionsLeft', { count: selectQuestionsLeft(entitlement) })
          : getText('chat.ownKey'),
      )}
      actions={
        <IconButton
          icon={Ellipsis}
          label={getText('common.more')}
          onPress={() => runFlow(showChatMenu)}
        />
      }
      footer={<QuestionComposer session={session} route={route} blocker={blocker} />}
    >
      <View style={LAYOUT.pinned}>
        <SegmentedControl
          label={getText('chat.view')}
          options={['outgoing', 'answers']}
          value={view}
          getOptionLabel={(option) => getText(`chat.views.${option}`)}
          onChange={setView}
        />
      </View>
      {view === 'answers' ? (
        <AnswerList session={session} />
      ) : (
        <ProtectedTextList
          sections={session.outgoing.sections}
          header={
            <View style={LAYOUT.stack}>
              <DocumentChips documents={session.documents} />
              <Label variant="caption" color="textMuted">
                {getText('chat.outgoingHint')}
              </Label>
            </View>
          }
        />
      )}
    </Screen>
  );
}
