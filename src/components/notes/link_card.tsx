import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { Card, Column, Row } from "@/components/ui/stacks";
import { Highlighted, Text } from "@/components/ui/text";
import type { LinkPreview } from "@/core/notebook/records";
import { highlighted } from "@/core/search/row_text";
import { useIsCramped } from "@/hooks/use_is_cramped";
import { usePalette } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  wide: { width: "100%", aspectRatio: 16 / 9 },
  small: { width: 88, height: 66, borderRadius: 8 },
});

interface LinkCardProps {
  preview: LinkPreview;
  words?: readonly string[];
  /** A fixed height while the preview loads, so that the buttons below it stay where they are. */
  compact?: boolean;
  footnote?: string;
}

export function LinkCard({ preview, words = [], compact, footnote }: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { title, siteName, thumbnailPath, status } = preview;
  const isCramped = useIsCramped();
  const subtitle = { ok: siteName, pending: t("link.loading"), failed: t("link.none") }[status];
  return (
    <Card>
      {thumbnailPath !== null && !compact && <Picture path={thumbnailPath} style={styles.wide} />}
      <Row gap={12} padding={14} minHeight={compact ? 100 : undefined}>
        <Column flex={1} gap={2}>
          <Text variant="headline" numberOfLines={compact ? (isCramped ? 4 : 2) : undefined}>
            <Highlighted stretches={highlighted(title, words)} />
          </Text>
          <Text variant="callout" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
          {footnote !== undefined && (
            <Text variant="callout" bold color="onWarningSoft">
              {footnote}
            </Text>
          )}
        </Column>
        {status === "pending" && <ActivityIndicator color={accent} aria-hidden />}
        {thumbnailPath !== null && compact && !isCramped && (
          <Picture path={thumbnailPath} style={styles.small} />
        )}
        {!compact && <Icon name="external" size={20} />}
      </Row>
    </Card>
  );
}
