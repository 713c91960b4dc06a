import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GUTTER } from "@/theme/metrics";

import { Icon, type IconName } from "./icon";
import { Cell, placeIn } from "./list";
import { Column } from "./stacks";
import { Tap, type TapProps } from "./tap";
import { Text } from "./text";

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 14, paddingBottom: 6 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 54,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="callout" color="muted" bold role="heading" aria-level={2} style={styles.title}>
      {children}
    </Text>
  );
}

export interface GroupRow extends Pick<TapProps, "onPress" | "testID"> {
  label: string;
  detail?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
}

/** A short list of rows on one card. */
export function Group({
  rows,
  label,
}: {
  rows: readonly GroupRow[];
  label?: string;
}): ReactElement {
  const isChoice = rows[0]?.checked !== undefined;
  return (
    <Column role={isChoice ? "radiogroup" : undefined} aria-label={isChoice ? label : undefined}>
      {rows.map(({ label, detail, icon, trailing, checked, ...tap }, index) => (
        <Cell key={index} {...placeIn(rows, index)}>
          <Tap
            role={isChoice ? "radio" : "button"}
            aria-checked={checked}
            style={styles.row}
            {...tap}
          >
            {icon && <Icon name={icon} />}
            <Column flex={1}>
              <Text>{label}</Text>
              {detail !== undefined && (
                <Text variant="callout" color="muted">
                  {detail}
                </Text>
              )}
            </Column>
            {checked ? <Icon name="check" /> : trailing}
          </Tap>
        </Cell>
      ))}
    </Column>
  );
}
