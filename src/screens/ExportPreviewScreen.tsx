import { type ReactElement, useCallback } from 'react';
import { PagePager } from '../components/page/PagePager';
import { useImageUri } from '../components/page/useImageUri';
import { Screen } from '../components/ui/Screen';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { useReviewedDocument } from './review/useReviewedDocument';

export function ExportPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ExportPreview'>): ReactElement {
  const { documentId, pageIndex } = route.params;
  const { pages } = useReviewedDocument(documentId);
  const buildExportPreview = useAppStore('batch', (state) => state.buildExportPreview);
  const imageUri = useImageUri(
    useCallback(
      () => buildExportPreview(documentId, pageIndex),
      [buildExportPreview, documentId, pageIndex],
    ),
  );
  return (
    <Screen title={getText('review.preview')} subtitle={getText('review.previewHint')}>
      <PagePager
        pages={pages}
        pageIndex={pageIndex}
        imageUri={imageUri}
        onChangePage={(index) => navigation.setParams({ pageIndex: index })}
      />
    </Screen>
  );
}
