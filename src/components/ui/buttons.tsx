import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GUTTER, RADIUS } from "@/theme/metrics";
import type { ColorName } from "@/theme/palette";
import { usePalette } from "@/theme/scheme_context";

import { Icon, type IconName } from "./icon";
import { Tap, type TapProps } from "./tap";
import { Text } from "./text";

const LOOKS = {
  primary: { ground: "accent", ink: "onAccent" },
  secondary: { ground: "accentSoft", ink: "onAccentSoft" },
  danger: { ground: "card", ink: "danger" },
  plain: { ground: null, ink: "accent" },
} as const satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.sheet,
  },
  icon: { alignItems: "center" },
  floating: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    width: 60,
    height: 60,
    alignItems: "center",
    borderRadius: RADIUS.pill,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
  },
});

interface ButtonProps extends TapProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** In a bar, where large text has little room to grow. */
  inBar?: boolean;
}

export function Button({
  label,
  look = "primary",
  icon,
  inBar,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { ground, ink } = LOOKS[look];
  return (
    <Tap style={[styles.button, ground && { backgroundColor: palette[ground] }, style]} {...props}>
      {icon && <Icon name={icon} color={ink} size={20} />}
      <Text variant={inBar ? "bar" : "headline"} color={ink} centered>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Tap>
  );
}

export function FloatingAddButton({ label, ...props }: TapProps & { label: string }): ReactElement {
  const ground = { backgroundColor: usePalette().accent };
  return (
    <Tap aria-label={label} style={[styles.floating, ground]} {...props}>
      <Icon name="plus" color="onAccent" size={30} />
    </Tap>
  );
}
