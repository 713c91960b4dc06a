import type { ZoomableRef } from "@likashefqet/react-native-image-zoom";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/buttons";
import { Screen } from "@/components/ui/screen";
import { Column, Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { useCloseWhen, useScreenExits } from "@/hooks/navigation/use_app_navigation";
import { useNotePhotos } from "@/hooks/photos/use_note_photos";
import { SchemeContext } from "@/theme/scheme_context";

import { DOUBLE_TAP_SCALE, ZoomablePhoto } from "./zoomable_photo";

export function PhotoViewer({
  noteId,
  index: firstIndex,
}: {
  noteId: string;
  index: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { close } = useScreenExits();
  const photos = useNotePhotos(noteId);
  const zoomable = useRef<ZoomableRef>(null);
  const [index, setIndex] = useState(firstIndex);
  const [isZoomed, setZoomed] = useState(false);
  const photo = photos[index];
  useCloseWhen(!photo);
  if (!photo) return null;

  const label = t("photos.numbered", { number: index + 1, total: photos.length });
  const step = (by: number): void => setIndex(photos[index + by] ? index + by : index);
  const toggleZoom = (): void => {
    const center = zoomable.current?.getInfo().container.center;
    if (center) zoomable.current?.zoom({ ...center, scale: isZoomed ? 1 : DOUBLE_TAP_SCALE });
  };
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <Screen>
        <Row padding={6}>
          <IconButton
            icon="close"
            color="text"
            label={t("common.close")}
            testID="viewer-close"
            onPress={close}
          />
          <Text variant="bar" role="heading" centered fill>
            {label}
          </Text>
          <IconButton
            icon={isZoomed ? "zoomOut" : "zoomIn"}
            color="text"
            label={t(isZoomed ? "photos.zoomOut" : "photos.zoomIn")}
            onPress={toggleZoom}
          />
        </Row>
        <Column flex={1} overflow="hidden">
          <ZoomablePhoto
            key={photo.id}
            ref={zoomable}
            path={photo.path}
            label={label}
            isZoomed={isZoomed}
            onZoomChange={setZoomed}
            onSwipeDown={close}
            onSwipeAcross={step}
          />
        </Column>
        {photos.length > 1 && (
          <Row padding={6} justifyContent="space-evenly">
            <IconButton
              icon="back"
              color="text"
              label={t("photos.previous")}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="forward"
              color="text"
              label={t("photos.next")}
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </Row>
        )}
      </Screen>
    </SchemeContext>
  );
}
