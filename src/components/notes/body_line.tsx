import { type ReactElement, memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/buttons";
import { Icon } from "@/components/ui/icon";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import { parseInline, plainText } from "@/core/notes/inline_grammar";
import { type Line, isTicked, parseLine } from "@/core/notes/line_grammar";
import { isBlank } from "@/core/text/length";
import { tick } from "@/stores/notes/note_actions";
import { usePalette } from "@/theme/scheme_context";

import { InlineText } from "./inline_text";

const INDENT_STEP = 8;
const DEEPEST_INDENT = 8;

const styles = StyleSheet.create({
  gap: { height: 10 },
  line: { flexDirection: "row", gap: 8, paddingVertical: 2 },
  heading: { flexDirection: "row", alignItems: "center", minHeight: 40 },
  add: { marginRight: -12 },
  marker: { minWidth: 14, flexShrink: 0 },
  key: { borderLeftWidth: 3, paddingLeft: 10, marginVertical: 4 },
  drill: { flexDirection: "row", alignItems: "center", gap: 12 },
  drillText: { paddingVertical: 8 },
  box: {
    width: 30,
    height: 30,
    borderRadius: 9,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});

interface BodyLineProps {
  noteId: string;
  index: number;
  source: string;
  words: readonly string[];
  /** Given to a heading that takes new lines. */
  onAdd?: (headingIndex: number) => void;
}

function Drill({
  line,
  words,
  onTick,
}: {
  line: Line;
  words: readonly string[];
  onTick(): void;
}): ReactElement {
  const { accent, outline } = usePalette();
  const ticked = isTicked(line);
  const text = (
    <InlineText source={line.text} words={words} selectable={false} fill style={styles.drillText} />
  );
  // The whole line ticks, unless part of it is a link with a tap of its own.
  const hasLink = parseInline(line.text).some((span) => span.link);
  return (
    <View style={styles.drill}>
      <Tap
        role="checkbox"
        aria-checked={ticked}
        aria-label={plainText(line.text)}
        testID="note-check"
        style={[
          styles.drill,
          hasLink ? { justifyContent: "flex-start", marginRight: -18 } : { flex: 1 },
        ]}
        onPress={onTick}
      >
        <View
          style={[
            styles.box,
            ticked ? { borderColor: accent, backgroundColor: accent } : { borderColor: outline },
          ]}
        >
          {ticked && <Icon name="check" color="onAccent" size={20} />}
        </View>
        {!hasLink && text}
      </Tap>
      {hasLink && text}
    </View>
  );
}

/** Every prop is a plain value or stable, so a tick redraws only its own line. */
export const BodyLine = memo(function BodyLine({
  noteId,
  index,
  source,
  words,
  onAdd,
}: BodyLineProps): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const line = parseLine(source);
  const text = { source: line.text, words, fill: true };
  const indent = { marginLeft: Math.min(line.indent.length, DEEPEST_INDENT) * INDENT_STEP };
  if (isBlank(line.text)) return line.kind === "text" ? <View style={styles.gap} /> : null;

  switch (line.kind) {
    case "heading": {
      const isMinor = line.marker.length > 2;
      return (
        <View style={isMinor ? styles.line : styles.heading}>
          <InlineText
            {...text}
            role="heading"
            aria-level={2}
            variant={isMinor ? "callout" : "headline"}
            bold
            color={isMinor ? "muted" : "accent"}
          />
          {onAdd && (
            <IconButton
              icon="plus"
              label={t("note.addLineTo", { section: plainText(line.text) })}
              style={styles.add}
              onPress={() => onAdd(index)}
            />
          )}
        </View>
      );
    }
    case "check":
      return (
        <View style={indent}>
          <Drill line={line} words={words} onTick={() => tick(noteId, index)} />
        </View>
      );
    case "key":
      return (
        <View style={[styles.line, styles.key, { borderColor: accent }]}>
          <InlineText {...text} bold />
        </View>
      );
    default:
      return (
        <View style={[styles.line, indent]}>
          {line.kind !== "text" && (
            <Text style={styles.marker}>{line.kind === "bullet" ? "•" : line.marker.trim()}</Text>
          )}
          <InlineText {...text} />
        </View>
      );
  }
});
