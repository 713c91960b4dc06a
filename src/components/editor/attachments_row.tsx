import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { CategoryChooser } from "@/components/categories/category_chooser";
import { PhotoStrip } from "@/components/photos/photo_strip";
import { IconButton } from "@/components/ui/buttons";
import { FormInput } from "@/components/ui/form_field";
import { Icon } from "@/components/ui/icon";
import { ScreenSheet } from "@/components/ui/sheet";
import { Row } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { Text } from "@/components/ui/text";
import type { NoteControl } from "@/hooks/editor/use_note_editor";
import { useCategoryName } from "@/hooks/labels/use_labels";
import { useIsCramped } from "@/hooks/use_is_cramped";
import type { PhotoIntake } from "@/stores/photos/photo_intake";
import { GUTTER, RADIUS } from "@/theme/metrics";

const styles = StyleSheet.create({
  category: { flexShrink: 1, marginRight: 10 },
  url: { flex: 1, minWidth: 56, paddingHorizontal: 6 },
});

function CategoryButton({ control }: { control: NoteControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "categoryId" });
  const category = useCategoryName(field.value);
  const [isChoosing, setChoosing] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setChoosing(true);
  };
  const choose = (id: string | null): void => {
    field.onChange(id);
    setChoosing(false);
  };
  return (
    <>
      <Tap
        aria-label={t("editor.chooseCategory", { category })}
        testID="editor-category"
        style={styles.category}
        onPress={open}
      >
        <Row
          gap={2}
          minHeight={36}
          paddingLeft={12}
          paddingRight={8}
          borderRadius={RADIUS.pill}
          backgroundColor="$accentSoft"
        >
          <Text variant="callout" color="onAccentSoft" bold numberOfLines={1}>
            {category}
          </Text>
          <Icon name="expand" color="onAccentSoft" size={16} />
        </Row>
      </Tap>
      {isChoosing && (
        <ScreenSheet title={t("common.category")} onDismiss={() => setChoosing(false)}>
          <CategoryChooser
            selected={field.value}
            onSelect={choose}
            chipTestID="editor-category-option"
          />
        </ScreenSheet>
      )}
    </>
  );
}

interface AttachmentsRowProps {
  control: NoteControl;
  intake: PhotoIntake;
  preparing: number;
}

/** Category, link and photos, in one row so that the body keeps the screen. */
export function AttachmentsRow({ control, intake, preparing }: AttachmentsRowProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const photos = useWatch({ control, name: "photos" });
  return (
    <>
      <Row paddingLeft={GUTTER} paddingRight={4} flexWrap={isCramped ? "wrap" : "nowrap"}>
        <Row flexShrink={1} width={isCramped ? "100%" : undefined}>
          <CategoryButton control={control} />
        </Row>
        <Icon name="link" color="muted" size={16} />
        <FormInput
          bare
          control={control}
          name="url"
          variant="callout"
          label={t("editor.url")}
          placeholder={t("editor.url")}
          testID="editor-url"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.url}
        />
        <IconButton
          icon="paste"
          label={t("photos.paste")}
          testID="editor-paste-photo"
          onPress={() => void intake.add("paste")}
        />
        <IconButton
          icon="addPhoto"
          label={t("photos.pick")}
          testID="editor-pick-photos"
          onPress={() => void intake.add("pick")}
        />
      </Row>
      <PhotoStrip
        photos={photos}
        preparing={preparing}
        onRemove={(photo) => intake.remove(photo)}
      />
    </>
  );
}
