import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/buttons";
import { Notice } from "@/components/ui/notice";
import { Column } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { changeSettings, settingsOf } from "@/core/notebook/notebook";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import {
  commit,
  currentNotebook,
  notebookStore,
  openedNotebook,
} from "@/stores/notebook/notebook_store";

function acknowledgeDamage(): void {
  void commit([changeSettings(currentNotebook(), { damageSeen: openedNotebook().damagedFiles })]);
}

/** Trouble with the stored notebook, shown above whatever screen is open. */
export function StoreNotices({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const saveFailed = useStore(notebookStore, (state) => state.saveFailed);
  const fellBack = useNotebook(
    (notebook) => openedNotebook().damagedFiles > settingsOf(notebook).damageSeen,
  );
  const hasNotice = saveFailed || fellBack;
  return (
    <>
      {hasNotice && (
        <Column gap={4} padding={8} paddingTop={insets.top + 8}>
          {saveFailed && (
            <Tap testID="save-retry" onPress={() => void openedNotebook().flush()}>
              <Notice message={t("store.saveFailed")} />
            </Tap>
          )}
          {fellBack && (
            <Notice message={t("store.fellBack")}>
              <IconButton
                icon="close"
                color="onWarningSoft"
                label={t("common.close")}
                onPress={acknowledgeDamage}
              />
            </Notice>
          )}
        </Column>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
