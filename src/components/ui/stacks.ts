import { View, styled } from "tamagui";

export const Column = View;

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

export const Card = styled(View, {
  backgroundColor: "$card",
  borderRadius: "$card",
  overflow: "hidden",
});
