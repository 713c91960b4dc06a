import { type RefObject, useRef } from "react";
import type { ScrollView, View } from "react-native";

const ROOM_ABOVE = 160;

interface ScrollToMatch {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  line: RefObject<View | null>;
  onLayout(): void;
}

/** Scrolls once, when the content is first laid out, to `depth` of the way down the line. */
export function useScrollToMatch(depth: number): ScrollToMatch {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const line = useRef<View>(null);
  const hasScrolled = useRef(false);
  const onLayout = (): void => {
    if (hasScrolled.current || !content.current) return;
    hasScrolled.current = true;
    line.current?.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({
        y: Math.max(0, y + height * depth - ROOM_ABOVE),
        animated: false,
      }),
    );
  };
  return { scroller, content, line, onLayout };
}
