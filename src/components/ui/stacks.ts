import { View, styled } from "tamagui";

import { RADIUS } from "@/theme/metrics";

export const Column = View;

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

export const Card = styled(View, {
  backgroundColor: "$card",
  borderRadius: RADIUS.card,
  overflow: "hidden",
});
