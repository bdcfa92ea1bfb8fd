import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { FULL_FRAME, type PageAdjustments } from '../../engine/imaging/scanner';
import { getText } from '../../i18n/getText';
import { useApp } from '../../store/hooks';
import { Crop, Maximize, RotateCw } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Quad, Size } from '../../types/geometry';
import { Measured } from '../page/Measured';
import { useImageUri } from '../page/useImageUri';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { LoadingState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CornerEditor } from './CornerEditor';

const PREVIEW_MAX_SIDE = 1000;

export type CropSubject = {
  photo: Uint8Array;
  size: Size;
  adjustments: PageAdjustments;
  warning?: string;
};

function ResultPreview({
  photo,
  adjustments,
}: Pick<CropSubject, 'photo' | 'adjustments'>): ReactElement {
  const { scanner } = useApp().services.engine;
  const { value: uri } = useImageUri(
    useCallback(
      async () => (await scanner.renderPage(photo, adjustments, PREVIEW_MAX_SIDE)).bytes,
      [scanner, photo, adjustments],
    ),
  );
  if (uri === undefined) return <LoadingState />;
  return (
    <Image
      accessible
      aria-label={getText('crop.result')}
      source={{ uri }}
      resizeMode="contain"
      style={styles.result}
    />
  );
}

type CropEditorProps = {
  subject: CropSubject;
  rejectLabel: string;
  /** Calls `onFound` if it finds the page's corners. */
  onFindEdges: (onFound: (corners: Quad) => void) => void;
  onReject: () => void;
  onKeep: (adjustments: PageAdjustments) => void;
};

export function CropEditor({
  subject,
  rejectLabel,
  onFindEdges,
  onReject,
  onKeep,
}: CropEditorProps): ReactElement {
  const { photo, size, warning } = subject;
  const [adjustments, setAdjustments] = useState(subject.adjustments);
  const [isEditingCorners, setIsEditingCorners] = useState(true);
  const { value: uri } = useImageUri(useCallback(async () => photo, [photo]));

  function adjustPage(changes: Partial<PageAdjustments>): void {
    setAdjustments({ ...adjustments, ...changes });
    setIsEditingCorners('corners' in changes);
  }

  return (
    <Screen
      title={getText('crop.title')}
      subtitle={getText(isEditingCorners ? 'crop.hint' : 'crop.result')}
      actions={
        adjustments.corners === FULL_FRAME ? (
          <Button
            variant="plain"
            label={getText('crop.findEdges')}
            onPress={() => onFindEdges((corners) => adjustPage({ corners }))}
          />
        ) : (
          <IconButton
            icon={Maximize}
            label={getText('crop.wholePhoto')}
            onPress={() => adjustPage({ corners: FULL_FRAME })}
          />
        )
      }
      footer={
        <>
          {warning !== undefined && <Banner message={warning} />}
          <View style={LAYOUT.row}>
            <IconButton
              icon={Crop}
              label={getText('crop.editCorners')}
              isActive={isEditingCorners}
              onPress={() => setIsEditingCorners(!isEditingCorners)}
            />
            <IconButton
              icon={RotateCw}
              label={getText('crop.rotate')}
              onPress={() =>
                adjustPage({
                  rotation: ((adjustments.rotation + 90) % 360) as PageAdjustments['rotation'],
                })
              }
            />
            <View style={LAYOUT.fill}>
              <SegmentedControl
                label={getText('crop.filter')}
                options={['document', 'photo']}
                value={adjustments.filter}
                getOptionLabel={(filter) => getText(`crop.filters.${filter}`)}
                onChange={(filter) => adjustPage({ filter })}
              />
            </View>
          </View>
          <ButtonRow>
            <Button label={rejectLabel} variant="secondary" onPress={onReject} />
            <Button label={getText('crop.keep')} onPress={() => onKeep(adjustments)} />
          </ButtonRow>
        </>
      }
    >
      {isEditingCorners ? (
        <Measured>
          {(area) =>
            uri !== undefined && (
              <CornerEditor
                area={area}
                photoSize={size}
                uri={uri}
                corners={adjustments.corners}
                onChange={(corners) => adjustPage({ corners })}
              />
            )
          }
        </Measured>
      ) : (
        <ResultPreview photo={photo} adjustments={adjustments} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { flex: 1, margin: 16 } });
