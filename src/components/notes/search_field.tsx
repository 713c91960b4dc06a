import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/buttons";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/input";
import { Row } from "@/components/ui/stacks";
import { GUTTER, RADIUS } from "@/theme/metrics";

const DEBOUNCE_MS = 150;

export function SearchField({ onSearch }: { onSearch(query: string): void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const change = (text: string): void => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(text), text === "" ? 0 : DEBOUNCE_MS);
    setQuery(text);
  };
  return (
    <Row
      marginHorizontal={GUTTER}
      marginBottom={4}
      paddingLeft={14}
      gap={8}
      borderRadius={RADIUS.card}
      backgroundColor="$card"
    >
      <Icon name="search" color="muted" size={20} />
      <Input
        bare
        role="searchbox"
        testID="notes-search"
        label={t("notes.search")}
        placeholder={t("notes.search")}
        value={query}
        onChangeText={change}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{ flex: 1 }}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          color="muted"
          label={t("notes.clearSearch")}
          onPress={() => change("")}
        />
      )}
    </Row>
  );
}
