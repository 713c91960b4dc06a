import type { NavigatorScreenParams } from "@react-navigation/native";

import type { LabelTable } from "@/core/labels/built_ins";

export type RoundsRoutes = {
  RoundList: undefined;
  RoundEditor: { id: string };
};

export type TabRoutes = {
  Notes: undefined;
  Rounds: NavigatorScreenParams<RoundsRoutes> | undefined;
  Speed: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `words` are the search words to highlight. */
  NoteDetail: { id: string; words?: readonly string[] };
  /** `categoryId` presets a new note's category. */
  NoteEditor: { id: string; categoryId?: string | null };
  PhotoViewer: { noteId: string; index: number };
  Capture: undefined;
  Labels: { table: LabelTable };
};
