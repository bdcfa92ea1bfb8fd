import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ValueLists } from '../types/detection';
import type { ReviewSelection } from '../types/review';

export type TabParameters = { Home: undefined; Files: undefined; Settings: undefined };

export type StackParameters = {
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  Introduction: undefined;
  /** With `documentId`, pages are added to that document. */
  Capture: { documentId?: string };
  Batch: undefined;
  Pages: { documentId: string };
  Crop: { documentId: string; pageIndex: number };
  Receipts: undefined;
  /** `query` is the search that led here, with which Search opens again. */
  Review: { documentId: string; pageIndex?: number; selection?: ReviewSelection; query?: string };
  Values: { documentId: string };
  Search: { documentId: string; query?: string };
  ExportPreview: { documentId: string; pageIndex: number };
  Ask: undefined;
  SavedFile: { fileId: string };
  Plans: undefined;
  Providers: undefined;
  ValueList: { listName: keyof ValueLists };
  Privacy: undefined;
  Licenses: undefined;
};

export type Navigation = Pick<NativeStackNavigationProp<StackParameters>, 'navigate' | 'goBack'>;

export type ScreenProps<Name extends keyof StackParameters> = NativeStackScreenProps<
  StackParameters,
  Name
>;
