import type { ReactElement, ReactNode } from "react";
import { TamaguiProvider, createTamagui } from "tamagui";

import { GUTTER, RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { PALETTES, type Scheme } from "@/theme/palette";

const config = createTamagui({
  themes: PALETTES,
  tokens: {
    space: { true: GUTTER },
    size: { true: TOUCH_TARGET },
    radius: { true: RADIUS.control },
    zIndex: { true: 0 },
  },
  settings: { disableSSR: true },
});

type Config = typeof config;

declare module "tamagui" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns our tokens
  interface TamaguiCustomConfig extends Config {}
}

export function UiProvider({
  scheme,
  children,
}: {
  scheme: Scheme;
  children: ReactNode;
}): ReactElement {
  return (
    <TamaguiProvider config={config} defaultTheme={scheme}>
      {children}
    </TamaguiProvider>
  );
}
