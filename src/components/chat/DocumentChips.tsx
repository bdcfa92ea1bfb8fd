import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { FileText } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { ChatDocument } from '../../types/chat';
import { Badge } from '../ui/Badge';

/** The AI knows several documents only by number, so each chip pairs that number with the title. */
export function DocumentChips({ documents }: { documents: ChatDocument[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={LAYOUT.row}
    >
      {documents.map(({ id, title }, index) => (
        <Badge
          key={id}
          icon={FileText}
          text={joinDetails(
            documents.length > 1 && getText('common.documentNumber', { number: index + 1 }),
            title,
          )}
          tone="neutral"
          isOutlined
        />
      ))}
    </ScrollView>
  );
}
