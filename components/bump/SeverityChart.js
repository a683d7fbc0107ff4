import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { layoutSeverityChart } from '../../domain/severityChart';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { formatChartTicks, describeChart } from '../../utils/chartLabels';
import { FONT_FAMILIES } from '../../utils/typography';

const HEIGHT = 140;
const PLOT_AREA = { left: 84, top: 12, bottom: 100 };
const PLOT_RIGHT_MARGIN = 24;
const GRID_LEFT = 66;

/** Severity as steps on a time axis. `points` are oldest first. */
export function SeverityChart({ points }) {
  const { colors } = useTheme();
  const now = useNow();
  const [width, setWidth] = useState(0);
  const { linePath, rows, ticks } = layoutSeverityChart(points, {
    ...PLOT_AREA,
    right: width - PLOT_RIGHT_MARGIN,
  });
  const labelProps = { fill: colors.textMuted, fontFamily: FONT_FAMILIES.regular, fontSize: 12 };

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(points)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {rows.map(({ severity, y }) => (
            <G key={severity}>
              <Text x={0} y={y + 4} {...labelProps}>
                {translate(`severities.${severity}`)}
              </Text>
              <Line
                x1={GRID_LEFT}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="3 4"
              />
            </G>
          ))}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {rows
            .filter(({ markerPath }) => markerPath)
            .map(({ severity, markerPath }) => (
              <G key={severity}>
                <Path
                  d={markerPath}
                  fill={colors.surface}
                  stroke={colors.surface}
                  strokeWidth={4}
                />
                <Path d={markerPath} fill={colors[severity]} />
              </G>
            ))}
          {formatChartTicks(ticks, now).map(({ x, label }) => (
            <Text key={x} x={x} y={HEIGHT - 8} textAnchor="middle" {...labelProps}>
              {label}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}
