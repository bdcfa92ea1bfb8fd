import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionTile } from '../components/home/ActionTile';
import { PlanRow } from '../components/plans/PlanRow';
import { Banner } from '../components/ui/Banner';
import { Label } from '../components/ui/Label';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { getText } from '../i18n/getText';
import { useAppStore } from '../store/hooks';
import { FileUp, Layers, ReceiptText, ScanLine } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { describeBatch, openBatch, startCapture } from './flows/batchFlows';
import { startImport } from './flows/importFlows';
import { useFlow } from './flows/useFlow';
import { SpecialistPicker } from './settings/SpecialistPicker';

export function HomeScreen(): ReactElement {
  const runFlow = useFlow();
  const batchSummary = useAppStore('batch', ({ batch }) =>
    batch?.documents.length ? describeBatch(batch) : null,
  );
  const isBatchUnreadable = useAppStore('batch', (state) => state.isUnreadable);
  return (
    <Screen isTab title={getText('common.appName')}>
      <ScrollView contentContainerStyle={LAYOUT.content}>
        {isBatchUnreadable && <Banner message={getText('home.batchUnreadable')} />}
        {batchSummary === null ? (
          <View style={LAYOUT.stack}>
            <Label variant="headline">{getText('home.headline')}</Label>
            <Label color="textMuted">{getText('home.tagline')}</Label>
          </View>
        ) : (
          <Section title={getText('home.inProgress')}>
            <Row
              icon={Layers}
              tone="warning"
              title={getText('home.continueBatch')}
              hint={batchSummary}
              onPress={() => runFlow(openBatch)}
            />
          </Section>
        )}
        <View style={LAYOUT.stack}>
          <View style={LAYOUT.wrappingRow}>
            <ActionTile
              isPrimary
              icon={ScanLine}
              title={getText('home.scan')}
              hint={getText('home.scanHint')}
              onPress={() => runFlow(startCapture, 'document')}
            />
            <ActionTile
              icon={FileUp}
              title={getText('home.import')}
              hint={getText('home.importHint')}
              onPress={() => runFlow(startImport)}
            />
          </View>
          <Section>
            <Row
              icon={ReceiptText}
              title={getText('home.receipts')}
              hint={getText('home.receiptsHint')}
              onPress={() => runFlow(startCapture, 'receipt')}
            />
            <PlanRow />
          </Section>
        </View>
        <SpecialistPicker />
      </ScrollView>
    </Screen>
  );
}
