import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { getText } from '../../i18n/getText';
import { useApp, useAppStore } from '../../store/hooks';
import { Copy, KeyRound, Trash2 } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { DirectProviderId } from '../../types/chat';
import { showError } from '../flows/errorMessages';

/** Each change goes straight to the keystore, so there is nothing to lose by leaving. */
function ProviderKeyField({ providerId }: { providerId: DirectProviderId }): ReactElement {
  const { readProviderKey, writeProviderKey } = useApp().stores.settings.getState();
  const [key, setKey] = useState('');
  useFocusEffect(
    useCallback(() => {
      readProviderKey(providerId).then((storedKey) => setKey(storedKey ?? ''), showError);
    }, [providerId, readProviderKey]),
  );

  function changeKey(text: string): void {
    // A pasted key often comes with spaces, a line break or zero-width characters.
    const cleanKey = text.replace(/[\s\u200b-\u200f]/g, '');
    setKey(cleanKey);
    writeProviderKey(providerId, cleanKey || null).catch(showError);
  }

  return (
    <View style={[LAYOUT.row, LAYOUT.padded, { paddingTop: 0, alignItems: 'flex-end' }]}>
      <View style={LAYOUT.fill}>
        <TextField
          secureTextEntry
          label={getText('settings.keyLabel', { name: getText(`chat.routes.${providerId}`) })}
          autoCapitalize="none"
          importantForAutofill="no"
          maxLength={1000}
          value={key}
          onChangeText={changeKey}
        />
      </View>
      {key !== '' && (
        <IconButton
          icon={Trash2}
          label={getText('settings.removeKey')}
          onPress={() => changeKey('')}
        />
      )}
    </View>
  );
}

export function ProviderSection(): ReactElement {
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <Section title={getText('settings.sections.otherAi')} note={getText('settings.providersNote')}>
      {(['providerA', 'providerB'] as const).map((providerId) => (
        <View key={providerId}>
          <SwitchRow
            icon={KeyRound}
            title={getText(`settings.provider.${providerId}`)}
            value={settings[providerId]}
            onChange={(value) => updateSettings({ [providerId]: value })}
          />
          {settings[providerId] && <ProviderKeyField providerId={providerId} />}
        </View>
      ))}
      <SwitchRow
        icon={Copy}
        title={getText('settings.allowCopy')}
        hint={getText('settings.allowCopyHint')}
        value={settings.allowCopy}
        onChange={(allowCopy) => updateSettings({ allowCopy })}
      />
    </Section>
  );
}
