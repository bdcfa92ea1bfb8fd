import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { showMessage } from '../components/overlay/dialogs';
import { Label } from '../components/ui/Label';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Card } from '../components/ui/Section';
import { getText } from '../i18n/getText';
import { LAYOUT } from '../theme/metrics';
import type { LicenseNotice } from '../types/license';

export function LicensesScreen(): ReactElement {
  const notices: LicenseNotice[] = require('../../assets/generated/licenses.json');
  return (
    <Screen title={getText('settings.licenses')}>
      <FlatList
        data={notices}
        keyExtractor={({ name }) => name}
        contentContainerStyle={LAYOUT.list}
        ListHeaderComponent={
          <Label variant="caption" color="textMuted">
            {getText('settings.dataCredits')}
          </Label>
        }
        renderItem={({ item: { name, license, text } }) => (
          <Card>
            <Row
              title={name}
              hint={license}
              onPress={() => showMessage({ title: name, message: text || license })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
