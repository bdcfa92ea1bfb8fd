import { showMenu } from '../../components/overlay/dialogs';
import { describeValue } from '../../components/review/describeValue';
import { isUserMade } from '../../engine/review/manualCover';
import { getEqualDetections } from '../../engine/review/valueGroups';
import { getText } from '../../i18n/getText';
import {
  Copy,
  Eye,
  EyeOff,
  ListChecks,
  ListX,
  Printer,
  ScanEye,
  Tag,
  Trash2,
} from '../../theme/icons';
import { type Detection, DETECTION_TYPES, type ValueLists } from '../../types/detection';
import type { Document } from '../../types/document';
import { createOutputMenuItems } from '../batch/batchMenus';
import { copyProtectedText, printRedacted } from '../flows/outputFlows';
import type { FlowContext } from '../flows/useFlow';
import { addListedValue } from '../flows/valueListFlows';

export function showReviewMenu(
  context: FlowContext,
  document: Document,
  pageIndex: number,
): Promise<void> {
  return showMenu(document.title, [
    {
      icon: ScanEye,
      title: getText('review.preview'),
      onSelect: () =>
        context.navigation.navigate('ExportPreview', { documentId: document.id, pageIndex }),
    },
    ...createOutputMenuItems(context, [document]),
    {
      icon: Printer,
      title: getText('exporting.print'),
      onSelect: () => printRedacted(context, document),
    },
    {
      icon: Copy,
      title: getText('exporting.copy'),
      onSelect: () => copyProtectedText(context, document),
    },
  ]);
}

export function showDetectionMenu(
  context: FlowContext,
  { id, pages }: Document,
  detection: Detection,
): Promise<void> {
  const batch = context.stores.batch.getState();
  const equalDetections = getEqualDetections(pages, detection);
  const count = equalDetections.length;
  const hasState = (redacted: boolean): boolean =>
    count > 1 && equalDetections.some((other) => other.redacted === redacted);

  async function addToList(listName: keyof ValueLists): Promise<void> {
    batch.setRedacted(id, equalDetections, listName === 'alwaysCover');
    await addListedValue(context, listName, detection);
  }

  const showTypeMenu = (): Promise<void> =>
    showMenu(
      getText('review.changeType'),
      DETECTION_TYPES.map((type) => ({
        icon: Tag,
        title: getText(`valueTypes.${type}`, { count: 1 }),
        onSelect: () => batch.changeCoverType(id, detection, type),
      })),
    );

  return showMenu(describeValue(detection), [
    hasState(true) && {
      icon: Eye,
      title: getText('review.showAll', { count }),
      onSelect: () => batch.setRedacted(id, equalDetections, false),
    },
    hasState(false) && {
      icon: EyeOff,
      tone: 'error',
      title: getText('review.coverAll', { count }),
      onSelect: () => batch.setRedacted(id, equalDetections, true),
    },
    detection.value !== '' && {
      icon: ListChecks,
      title: getText('lists.alwaysCover.title'),
      hint: getText('review.listHint'),
      onSelect: () => addToList('alwaysCover'),
    },
    detection.value !== '' && {
      icon: ListX,
      title: getText('lists.neverCover.title'),
      hint: getText('review.listHint'),
      onSelect: () => addToList('neverCover'),
    },
    isUserMade(detection) && {
      icon: Tag,
      title: getText('review.changeType'),
      onSelect: showTypeMenu,
    },
    isUserMade(detection) && {
      icon: Trash2,
      tone: 'error',
      title: getText('review.deleteCover'),
      onSelect: () => batch.deleteCover(id, detection),
    },
  ]);
}
