import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { Row } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import type { Photo } from "@/core/notebook/records";
import { GUTTER, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  picture: { width: 56, height: 56, borderRadius: RADIUS.control },
});

interface PhotoStripProps {
  photos: readonly Photo[];
  preparing: number;
  onRemove(photo: Photo): void;
}

/** The editor's photos. */
export function PhotoStrip({ photos, preparing, onRemove }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = usePalette();
  if (photos.length + preparing === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {preparing > 0 && (
        <Row role="status" gap={8} minHeight={56}>
          <ActivityIndicator color={accent} aria-hidden />
          <Text variant="callout" color="muted">
            {t("photos.preparing", { count: preparing })}
          </Text>
        </Row>
      )}
      {photos.map((photo, index) => (
        <Row key={photo.id} borderRadius={RADIUS.control} backgroundColor="$screen">
          <Picture path={photo.path} testID="editor-photo" style={styles.picture} />
          <Tap
            aria-label={t("photos.remove", { number: index + 1 })}
            style={{ alignItems: "center" }}
            onPress={() => onRemove(photo)}
          >
            <Icon name="close" color="muted" size={20} />
          </Tap>
        </Row>
      ))}
    </ScrollView>
  );
}
