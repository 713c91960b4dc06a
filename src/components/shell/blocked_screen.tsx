import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/buttons";
import { EmptyState } from "@/components/ui/empty_state";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scroll_area";
import { Text } from "@/components/ui/text";
import type { BlockedPhase } from "@/stores/notebook/notebook_store";

export function BlockedScreen({
  phase,
  onRetry,
  children,
}: {
  phase: BlockedPhase | "crashed";
  onRetry(): void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollArea>
        <Text variant="title" role="heading" centered style={{ marginTop: 48 }}>
          {t(`store.${phase}.title`)}
        </Text>
        <EmptyState icon="notebook" message={t(`store.${phase}.message`)}>
          <Button
            label={t(phase === "elsewhere" ? "store.useHere" : "store.retry")}
            onPress={onRetry}
          />
          {children}
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
