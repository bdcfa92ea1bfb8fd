import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../components/ui/BrandMark';
import { Button } from '../components/ui/Button';
import { Label } from '../components/ui/Label';
import { Row } from '../components/ui/Row';
import { Section } from '../components/ui/Section';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { ScanEye, ShieldCheck, Sparkles } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { importSample } from './flows/importFlows';
import { useFlow } from './flows/useFlow';

const STEPS = [
  { name: 'cover', icon: ShieldCheck },
  { name: 'review', icon: ScanEye },
  { name: 'restore', icon: Sparkles },
] as const;

export function IntroductionScreen({ navigation }: ScreenProps<'Introduction'>): ReactElement {
  const runFlow = useFlow();
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  function closeIntroduction(): void {
    updateSettings({ hasSeenIntroduction: true });
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function trySample(): void {
    closeIntroduction();
    void runFlow(importSample);
  }

  return (
    <SafeAreaView style={LAYOUT.fill}>
      <ScrollView contentContainerStyle={[LAYOUT.content, styles.content]}>
        <View style={styles.heading}>
          <BrandMark size={64} />
          <Label role="heading" variant="headline" style={LAYOUT.centeredText}>
            {getText('introduction.title')}
          </Label>
        </View>
        <Section note={getText('introduction.sampleNote')}>
          {STEPS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={getText(`introduction.steps.${name}.title`)}
              hint={getText(`introduction.steps.${name}.hint`)}
            />
          ))}
        </Section>
      </ScrollView>
      <View style={LAYOUT.pinned}>
        <Button label={getText('introduction.trySample')} onPress={trySample} />
        <Button label={getText('introduction.skip')} variant="plain" onPress={closeIntroduction} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: 12 },
});
