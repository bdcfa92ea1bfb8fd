import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { getText } from '../i18n/getText';
import {
  CreditCard,
  Download,
  EyeOff,
  FolderLock,
  Send,
  Server,
  Share,
  TriangleAlert,
} from '../theme/icons';
import { LAYOUT } from '../theme/metrics';

const TOPIC_ICONS = {
  send: Send,
  relay: Server,
  purchase: CreditCard,
  download: Download,
  share: Share,
  documents: FolderLock,
  tracking: EyeOff,
  limits: TriangleAlert,
};

const SECTIONS = [
  { name: 'leaves', topics: ['send', 'relay', 'purchase', 'download', 'share'] },
  { name: 'stays', topics: ['documents', 'tracking'] },
  { name: 'caution', topics: ['limits'] },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={getText('privacy.title')}>
      <ScrollView contentContainerStyle={LAYOUT.content}>
        {SECTIONS.map(({ name, topics }) => (
          <Section key={name} title={getText(`privacy.sections.${name}`)}>
            {topics.map((topic) => (
              <Row
                key={topic}
                icon={TOPIC_ICONS[topic]}
                tone={name === 'caution' ? 'warning' : 'primary'}
                title={getText(`privacy.topics.${topic}.title`)}
                hint={getText(`privacy.topics.${topic}.hint`)}
              />
            ))}
          </Section>
        ))}
      </ScrollView>
    </Screen>
  );
}
