import type { ReactElement } from 'react';
import { Card, SectionFrame } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { SPECIALIST_KINDS } from '../../types/specialist';
import { selectSpecialist } from '../flows/specialistFlows';
import { useFlow } from '../flows/useFlow';
import { SpecialistRow } from './SpecialistRow';

/** Shows the chosen specialist's download until its model is ready. */
export function SpecialistDownload(): ReactElement | null {
  const specialist = useAppStore('settings', (state) => state.settings.specialist);
  const models = useAppStore('specialists', (state) => state.models);
  if (specialist === 'none' || models[specialist].state === 'ready') return null;
  return (
    <Card>
      <SpecialistRow kind={specialist} />
    </Card>
  );
}

export function SpecialistPicker(): ReactElement {
  const runFlow = useFlow();
  const specialist = useAppStore('settings', (state) => state.settings.specialist);
  return (
    <SectionFrame
      title={getText('home.specialist')}
      note={getText(`specialists.hints.${specialist}`)}
    >
      <SegmentedControl
        label={getText('home.specialist')}
        options={['none', ...SPECIALIST_KINDS]}
        value={specialist}
        getOptionLabel={(option) => getText(`specialists.names.${option}`)}
        onChange={(option) => runFlow(selectSpecialist, option)}
      />
      <SpecialistDownload />
    </SectionFrame>
  );
}
