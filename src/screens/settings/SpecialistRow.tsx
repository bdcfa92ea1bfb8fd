import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { formatByteCount } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { useApp, useAppStore } from '../../store/hooks';
import { Download, Pause, PawPrint, Play, Trash2, Umbrella, X } from '../../theme/icons';
import type { SpecialistKind } from '../../types/specialist';
import type { SpecialistModel } from '../../types/specialistModel';
import { offerDownload, removeSpecialist } from '../flows/specialistFlows';
import { useFlow } from '../flows/useFlow';

const ICONS = { insurance: Umbrella, veterinary: PawPrint };

function describeModel({ state, errorCode, progress, bytes }: SpecialistModel): string {
  return state === 'error'
    ? getText(`specialists.errors.${errorCode ?? 'unavailable'}`)
    : getText(`specialists.states.${state}`, {
        percent: Math.floor(progress * 100),
        size: formatByteCount(bytes),
      });
}

export function SpecialistRow({ kind }: { kind: SpecialistKind }): ReactElement {
  const runFlow = useFlow();
  const { pauseDownload, resumeDownload } = useApp().stores.specialists.getState();
  const model = useAppStore('specialists', (state) => state.models[kind]);
  const name = getText(`specialists.names.${kind}`);

  function renderActions(): ReactElement {
    if (model.target) {
      return (
        <View style={styles.actions}>
          {model.state === 'downloading' ? (
            <IconButton
              icon={Pause}
              label={getText('specialists.pause')}
              onPress={() => pauseDownload(kind)}
            />
          ) : (
            <IconButton
              icon={Play}
              label={getText('specialists.resume')}
              onPress={() => resumeDownload(kind)}
            />
          )}
          <IconButton
            icon={X}
            label={getText('specialists.cancel')}
            onPress={() => runFlow(removeSpecialist, kind)}
          />
        </View>
      );
    }
    return model.installed ? (
      <IconButton
        icon={Trash2}
        label={getText('specialists.deleteOne', { name })}
        onPress={() => runFlow(removeSpecialist, kind)}
      />
    ) : (
      <IconButton
        icon={Download}
        label={getText('specialists.downloadOne', { name })}
        onPress={() => runFlow(offerDownload, kind)}
      />
    );
  }

  return (
    <View>
      <Row
        icon={ICONS[kind]}
        tone={model.state === 'error' ? 'error' : 'primary'}
        title={name}
        hint={describeModel(model)}
        trailing={renderActions()}
      />
      {model.target && (
        <View style={styles.progress}>
          <ProgressBar label={name} progress={model.progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  progress: { paddingHorizontal: 12, paddingBottom: 12 },
});
