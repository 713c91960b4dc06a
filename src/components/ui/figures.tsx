import type { ReactElement } from "react";

import { Column, Row } from "./stacks";
import { Text } from "./text";

interface FiguresProps {
  figures: readonly { label: string; value: string }[];
  testID: string;
}

/** Statistics side by side. */
export function Figures({ figures, testID }: FiguresProps): ReactElement {
  return (
    <Row
      testID={testID}
      flexWrap="wrap"
      alignItems="flex-start"
      justifyContent="space-around"
      gap={8}
      padding={14}
    >
      {figures.map(({ label, value }) => (
        <Column key={label} alignItems="center" accessible>
          <Text variant="callout" color="muted">{`${label} `}</Text>
          <Text variant="figure">{`${value} `}</Text>
        </Column>
      ))}
    </Row>
  );
}
