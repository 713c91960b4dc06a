import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { CategoryChooser } from "@/components/categories/category_chooser";
import { LinkCard } from "@/components/notes/link_card";
import { Button } from "@/components/ui/buttons";
import { Labelled } from "@/components/ui/form_field";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/input";
import { Notice } from "@/components/ui/notice";
import { Header, Screen } from "@/components/ui/screen";
import { Card, Column } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { shareBody } from "@/core/capture/share_edits";
import { LIMITS } from "@/core/limits";
import type { PendingShare } from "@/core/notebook/records";
import { useCapture } from "@/hooks/capture/use_capture";
import { useCategoryName } from "@/hooks/labels/use_labels";
import { useIsCramped } from "@/hooks/use_is_cramped";
import { formatCount } from "@/i18n/formats";
import { GUTTER } from "@/theme/metrics";

// Far more than the lines shown, and far less than a share can hold.
const SHOWN_CHARACTERS = 600;

// Balances Cancel, so that the title is centred.
const CANCEL_WIDTH = 72;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 14 },
  url: { paddingHorizontal: 4 },
});

function SharedContent({ share }: { share: PendingShare }): ReactElement {
  const text = shareBody({ ...share, ownWords: "" }).body.slice(0, SHOWN_CHARACTERS);
  return (
    <Column gap={6}>
      {share.preview && <LinkCard compact preview={share.preview} />}
      {share.url !== null && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          testID="capture-url"
          style={styles.url}
        >
          {share.url}
        </Text>
      )}
      {text !== "" && (
        <Card padding={14}>
          <Text numberOfLines={share.url === null ? 6 : 2} testID="capture-text">
            {text}
          </Text>
        </Card>
      )}
    </Column>
  );
}

export function CaptureForm({
  share,
  behind,
}: {
  share: PendingShare;
  behind: number;
}): ReactElement {
  const { t } = useTranslation();
  const { categoryId, ownWords, savedCopy, chooseCategory, type, save, openSavedCopy } =
    useCapture(share);
  const savedIn = useCategoryName(savedCopy?.categoryId ?? null);
  const isCramped = useIsCramped();
  const { isCut } = shareBody({ ...share, ownWords });
  return (
    <Screen fitsKeyboard>
      <Header title={t("capture.title")} cancel={{ testID: "capture-cancel" }}>
        {!isCramped && <Column width={CANCEL_WIDTH} />}
      </Header>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SharedContent share={share} />
        {isCut && (
          <Notice
            message={t("capture.cut", { limit: formatCount(LIMITS.body, t("languageCode")) })}
          />
        )}
        {savedCopy && (
          <Group
            rows={[
              {
                icon: "check",
                label: t("capture.alreadySaved", { category: savedIn }),
                trailing: <Icon name="forward" color="muted" />,
                testID: "capture-saved-copy",
                onPress: openSavedCopy,
              },
            ]}
          />
        )}
        <Labelled label={t("common.category")}>
          <CategoryChooser
            selected={categoryId}
            onSelect={chooseCategory}
            chipTestID="capture-category"
          />
        </Labelled>
        <Labelled label={t("capture.note")}>
          <Input
            multiline
            label={t("capture.note")}
            placeholder={t("capture.notePlaceholder")}
            testID="capture-note"
            value={ownWords}
            onChangeText={type}
            lines={2}
          />
        </Labelled>
      </ScrollView>
      <Column gap={6} paddingHorizontal={GUTTER} paddingVertical={10}>
        {behind > 0 && (
          <Text variant="callout" color="muted" centered>
            {t("capture.waiting", { count: behind })}
          </Text>
        )}
        <Button
          label={t("common.save")}
          testID="capture-save"
          style={{ minHeight: 56 }}
          onPress={save}
        />
      </Column>
    </Screen>
  );
}
