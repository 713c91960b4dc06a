import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { formatFigure } from "@/i18n/formats";
import { usePalette } from "@/theme/scheme_context";

const DOT_RADIUS = 4;

export function TrendLine({
  speeds,
  height,
}: {
  speeds: readonly number[];
  height: number;
}): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const [width, setWidth] = useState(0);
  const [slowest, fastest] = [Math.min(...speeds), Math.max(...speeds)];
  // A lone entry, or speeds that are all equal, sit in the middle.
  const place = (share: number, length: number): number =>
    DOT_RADIUS + (Number.isNaN(share) ? 0.5 : share) * (length - 2 * DOT_RADIUS);
  const points = speeds.map((mph, index) => ({
    x: place(index / (speeds.length - 1), width),
    y: place((fastest - mph) / (fastest - slowest), height),
  }));
  const latest = points[points.length - 1];
  const label = t("speed.trend", {
    count: speeds.length,
    first: formatFigure(speeds[0] ?? null, 1),
    last: formatFigure(speeds[speeds.length - 1] ?? null, 1),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && latest && (
        <Svg width={width} height={height} style={{ position: "absolute" }}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={latest.x} cy={latest.y} r={DOT_RADIUS} fill={accent} />
        </Svg>
      )}
    </View>
  );
}
