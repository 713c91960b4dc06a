import type { ReactElement } from "react";

import { formatCount } from "@/i18n/formats";
import { useLanguage } from "@/i18n/i18n";

import { Text } from "./text";

export function Counter({
  length,
  limit,
}: {
  length: number | null;
  limit: number;
}): ReactElement | null {
  const language = useLanguage();
  if (length === null) return null;
  const isOver = length > limit;
  return (
    <Text
      variant="caption"
      bold={isOver}
      color={isOver ? "onWarningSoft" : "muted"}
      style={{ textAlign: "right", flexShrink: 0 }}
    >
      {`${formatCount(length, language)} / ${formatCount(limit, language)}`}
    </Text>
  );
}
