import type { ReactElement } from "react";

import { RADIUS } from "@/theme/metrics";

import { Column } from "./stacks";

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={8}
      borderRadius={RADIUS.pill}
      overflow="hidden"
      backgroundColor="$separator"
    >
      <Column height={8} backgroundColor="$accent" style={{ width: `${percent}%` }} />
    </Column>
  );
}
