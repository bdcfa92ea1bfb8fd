import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { askConfirmation, showMessage } from '../components/overlay/dialogs';
import { showToast } from '../components/overlay/toasts';
import { PlanRow } from '../components/plans/PlanRow';
import { Row, SwitchRow } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section, SectionFrame } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { getText } from '../i18n/getText';
import type { Navigation } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import {
  BookOpen,
  ListChecks,
  ListX,
  Lock,
  RefreshCw,
  RotateCcw,
  Scale,
  ShieldCheck,
  Trash2,
} from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { SPECIALIST_KINDS } from '../types/specialist';
import { restorePurchases } from './flows/planFlows';
import { checkForUpdates } from './flows/specialistFlows';
import { type FlowContext, runWithOverlay, useFlow } from './flows/useFlow';
import { ProviderSection } from './settings/ProviderSection';
import { SpecialistRow } from './settings/SpecialistRow';

async function setAppLock({ services, stores }: FlowContext, appLock: boolean): Promise<void> {
  if (appLock && !(await services.system.canAuthenticateUser())) {
    return showMessage({
      title: getText('settings.noPasscodeTitle'),
      message: getText('settings.noPasscodeMessage'),
    });
  }
  if (await stores.lock.getState().unlockApp(getText('lock.prompt')))
    stores.settings.getState().updateSettings({ appLock });
}

async function eraseAllFiles({ stores }: FlowContext): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: getText('settings.eraseTitle'),
    message: getText('settings.eraseMessage'),
    confirmLabel: getText('settings.eraseConfirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runWithOverlay('common.working', stores.savedFiles.getState().eraseAllFiles);
  showToast(getText('settings.erased'));
}

export function SettingsScreen(): ReactElement {
  const runFlow = useFlow();
  const navigation = useNavigation<Navigation>();
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const lists = useAppStore('valueLists', (state) => state.lists);
  const hasSpecialist = useAppStore('specialists', ({ models }) =>
    SPECIALIST_KINDS.some((kind) => models[kind].installed),
  );
  return (
    <Screen isTab title={getText('tabs.settings')}>
      <KeyboardAwareScrollView
        bottomOffset={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LAYOUT.content}
      >
        <Section title={getText('settings.sections.plan')}>
          <PlanRow />
          <Row
            icon={RotateCcw}
            title={getText('plans.restore')}
            onPress={() => runFlow(restorePurchases)}
          />
        </Section>
        <Section title={getText('settings.sections.covering')}>
          {(['alwaysCover', 'neverCover'] as const).map((listName) => (
            <Row
              key={listName}
              icon={listName === 'alwaysCover' ? ListChecks : ListX}
              title={getText(`lists.${listName}.title`)}
              hint={getText('lists.count', { count: lists[listName].length })}
              onPress={() => navigation.navigate('ValueList', { listName })}
            />
          ))}
        </Section>
        <Section title={getText('specialists.title')}>
          {SPECIALIST_KINDS.map((kind) => (
            <SpecialistRow key={kind} kind={kind} />
          ))}
          {hasSpecialist && (
            <Row
              icon={RefreshCw}
              title={getText('specialists.checkForUpdates')}
              onPress={() => runFlow(checkForUpdates)}
            />
          )}
        </Section>
        <ProviderSection />
        <Section title={getText('settings.sections.security')} note={getText('settings.eraseNote')}>
          <SwitchRow
            icon={Lock}
            title={getText('settings.appLock')}
            hint={getText('settings.appLockHint')}
            value={settings.appLock}
            onChange={(value) => runFlow(setAppLock, value)}
          />
          <Row
            icon={Trash2}
            tone="error"
            title={getText('settings.erase')}
            onPress={() => runFlow(eraseAllFiles)}
          />
        </Section>
        <SectionFrame title={getText('settings.sections.appearance')}>
          <SegmentedControl
            label={getText('settings.sections.appearance')}
            options={['system', 'light', 'dark']}
            value={settings.appearance}
            getOptionLabel={(appearance) => getText(`settings.appearances.${appearance}`)}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </SectionFrame>
        <Section title={getText('settings.sections.about')}>
          <Row
            icon={ShieldCheck}
            title={getText('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon={BookOpen}
            title={getText('settings.introduction')}
            onPress={() => navigation.navigate('Introduction')}
          />
          <Row
            icon={Scale}
            title={getText('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
