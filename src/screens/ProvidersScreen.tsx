import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../components/ui/Screen';
import { getText } from '../i18n/getText';
import { LAYOUT } from '../theme/metrics';
import { ProviderSection } from './settings/ProviderSection';

/** The part of Settings that a chat can open without being closed. */
export function ProvidersScreen(): ReactElement {
  return (
    <Screen title={getText('settings.providers')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={LAYOUT.content}>
        <ProviderSection />
      </ScrollView>
    </Screen>
  );
}
