import type { ReactElement, ReactNode } from "react";

import { RADIUS } from "@/theme/metrics";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stacks";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column
      testID="empty-state"
      alignItems="center"
      gap={16}
      paddingHorizontal={20}
      paddingVertical={40}
    >
      <Row
        width={80}
        height={80}
        justifyContent="center"
        borderRadius={RADIUS.pill}
        backgroundColor="$accentSoft"
      >
        <Icon name={icon} size={36} />
      </Row>
      <Text centered>{message}</Text>
      {children}
    </Column>
  );
}
