import type { TFunction } from "i18next";
import { type ReactElement, memo } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Cell, type CellPlace } from "@/components/ui/list";
import { Picture } from "@/components/ui/picture";
import { Tap } from "@/components/ui/tap";
import { Highlighted, Span, Text } from "@/components/ui/text";
import type { Language } from "@/core/language";
import type { LinkKind, Note } from "@/core/notebook/records";
import { highlighted, rowText } from "@/core/search/row_text";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { formatShortDate } from "@/i18n/formats";
import { categoryName } from "@/stores/notes/category_names";
import { GUTTER } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed_styles";

const useStyles = themedStyles(({ accentSoft }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  stacked: { flexDirection: "column-reverse", alignItems: "stretch" },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  thumbnail: {
    width: 76,
    height: 57,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: accentSoft,
  },
}));

interface NoteRowProps extends CellPlace {
  note: Note;
  words: readonly string[];
  isCramped: boolean;
  /** From the list: a subscription in every row would cost more than drawing it. */
  t: TFunction;
  language: Language;
  onOpen(id: string): void;
}

function Thumbnail({
  path,
  kind,
}: {
  path: string | undefined;
  kind: LinkKind | undefined;
}): ReactElement | null {
  const styles = useStyles();
  if (path) return <Picture path={path} style={styles.thumbnail} />;
  if (!kind) return null;
  return (
    <View style={styles.thumbnail}>
      <Icon name={kind === "video" ? "play" : "link"} />
    </View>
  );
}

export const NoteRow = memo(function NoteRow({
  note,
  words,
  isCramped,
  t,
  language,
  onOpen,
  isFirst,
  isLast,
}: NoteRowProps): ReactElement {
  const styles = useStyles();
  const category = useNotebook((notebook) => notebook.categories.get(note.categoryId));
  const photo = useNotebook((notebook) => notebook.photos.get(note.photoIds[0] ?? null));
  const { title, snippet, progress } = rowText(note, words);
  const details = [
    progress && `${progress.done}/${progress.total}`,
    note.preview?.siteName,
    formatShortDate(new Date(note.updatedAt), language),
  ].filter(Boolean);
  const lines = isCramped ? 4 : 2;
  return (
    <Cell isFirst={isFirst} isLast={isLast}>
      <Tap
        testID="note-row"
        style={[styles.row, isCramped && styles.stacked]}
        onPress={() => onOpen(note.id)}
      >
        <View style={styles.words}>
          <Text variant="headline" numberOfLines={lines}>
            {title.length > 0 ? (
              <Highlighted stretches={title} />
            ) : (
              t(photo ? "notes.photoOnly" : "notes.untitled")
            )}
          </Text>
          {snippet.length > 0 && (
            <Text variant="callout" numberOfLines={lines}>
              <Highlighted stretches={snippet} />
            </Text>
          )}
          <Text variant="caption" color="muted">
            <Span bold color="accent">
              {categoryName(category, language)}
            </Span>
            <Highlighted
              stretches={highlighted(` · ${details.join(" · ")}`, note.preview ? words : [])}
            />
          </Text>
        </View>
        <Thumbnail path={note.preview?.thumbnailPath ?? photo?.path} kind={note.preview?.kind} />
      </Tap>
    </Cell>
  );
});
