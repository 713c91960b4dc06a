import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Picture } from "@/components/ui/picture";
import { Row } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import type { Note } from "@/core/notebook/records";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { useNotePhotos } from "@/hooks/photos/use_note_photos";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  tile: { flexBasis: "40%", flexGrow: 1 },
  picture: { height: 170, borderRadius: RADIUS.card },
  alone: { height: 240 },
});

export function PhotoGrid({ note }: { note: Note }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ground = { backgroundColor: usePalette().separator };
  const photos = useNotePhotos(note.id);
  if (photos.length === 0) return null;
  return (
    <Row flexWrap="wrap" gap={10}>
      {photos.map((photo, index) => (
        <Tap
          key={photo.id}
          testID="note-photo"
          aria-label={t("photos.numbered", { number: index + 1, total: photos.length })}
          style={styles.tile}
          onPress={() => navigation.navigate("PhotoViewer", { noteId: note.id, index })}
        >
          <Picture
            path={photo.path}
            style={[styles.picture, photos.length === 1 && styles.alone, ground]}
          />
        </Tap>
      ))}
    </Row>
  );
}
