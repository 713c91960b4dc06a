import arrowDown from "lucide-react-native/icons/arrow-down";
import arrowUp from "lucide-react-native/icons/arrow-up";
import bold from "lucide-react-native/icons/bold";
import calendar from "lucide-react-native/icons/calendar";
import check from "lucide-react-native/icons/check";
import expand from "lucide-react-native/icons/chevron-down";
import back from "lucide-react-native/icons/chevron-left";
import forward from "lucide-react-native/icons/chevron-right";
import paste from "lucide-react-native/icons/clipboard-paste";
import copy from "lucide-react-native/icons/copy";
import download from "lucide-react-native/icons/download";
import external from "lucide-react-native/icons/external-link";
import flag from "lucide-react-native/icons/flag";
import gauge from "lucide-react-native/icons/gauge";
import lesson from "lucide-react-native/icons/graduation-cap";
import grip from "lucide-react-native/icons/grip-vertical";
import heading from "lucide-react-native/icons/heading";
import addPhoto from "lucide-react-native/icons/image-plus";
import photos from "lucide-react-native/icons/images";
import key from "lucide-react-native/icons/lightbulb";
import link from "lucide-react-native/icons/link";
import bullet from "lucide-react-native/icons/list";
import checklist from "lucide-react-native/icons/list-todo";
import comment from "lucide-react-native/icons/message-square-plus";
import minus from "lucide-react-native/icons/minus";
import notebook from "lucide-react-native/icons/notebook-text";
import edit from "lucide-react-native/icons/pencil";
import pin from "lucide-react-native/icons/pin";
import unpin from "lucide-react-native/icons/pin-off";
import play from "lucide-react-native/icons/play";
import plus from "lucide-react-native/icons/plus";
import redo from "lucide-react-native/icons/redo-2";
import repeat from "lucide-react-native/icons/repeat";
import search from "lucide-react-native/icons/search";
import settings from "lucide-react-native/icons/settings";
import share from "lucide-react-native/icons/share";
import tag from "lucide-react-native/icons/tag";
import practice from "lucide-react-native/icons/target";
import trash from "lucide-react-native/icons/trash";
import warning from "lucide-react-native/icons/triangle-alert";
import undo from "lucide-react-native/icons/undo-2";
import close from "lucide-react-native/icons/x";
import zoomIn from "lucide-react-native/icons/zoom-in";
import zoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme/palette";
import { usePalette } from "@/theme/scheme_context";

const ICONS = {
  addPhoto,
  arrowDown,
  arrowUp,
  back,
  bold,
  bullet,
  calendar,
  check,
  checklist,
  close,
  comment,
  copy,
  download,
  edit,
  expand,
  external,
  flag,
  forward,
  gauge,
  grip,
  heading,
  key,
  lesson,
  link,
  minus,
  notebook,
  paste,
  photos,
  pin,
  play,
  plus,
  practice,
  redo,
  repeat,
  search,
  settings,
  share,
  tag,
  trash,
  undo,
  unpin,
  warning,
  zoomIn,
  zoomOut,
};
const NEVER_SHRINK = { flexShrink: 0 };

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = "accent", size = 22 }: IconProps): ReactElement {
  const Drawing = ICONS[name];
  return <Drawing color={usePalette()[color]} size={size} style={NEVER_SHRINK} aria-hidden />;
}
