import type { ReactElement, ReactNode } from "react";

import { RADIUS } from "@/theme/metrics";

import { Icon } from "./icon";
import { Row } from "./stacks";
import { Text } from "./text";

/** A problem, in amber: red is kept for deleting. */
export function Notice({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row
      gap={8}
      paddingHorizontal={12}
      paddingVertical={8}
      borderRadius={RADIUS.control}
      backgroundColor="$warningSoft"
    >
      <Icon name="warning" color="warning" size={18} />
      <Text role="alert" variant="callout" color="onWarningSoft" fill>
        {message}
      </Text>
      {children}
    </Row>
  );
}
