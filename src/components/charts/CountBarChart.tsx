import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { type ColorName, FONT_FAMILIES, SPACING, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

const CHART_HEIGHT = 170;
/** Leaves room for the value above the tallest bar. */
const Y_DOMAIN_RATIO = 1.18;
/** Limits a group of bars to this share of the plot when there are few groups. */
const MAX_GROUP_WIDTH_RATIO = 0.2;

interface CountBarChartProps {
  /** One distinct label per group of bars. */
  labels: string[];
  /** Each series has one count per label. */
  series: { color: ColorName; counts: number[] }[];
}

export function CountBarChart({ labels, series }: CountBarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(1, ...series.flatMap(({ counts }) => counts));
  const data = labels.map((label, index): Record<string, unknown> => ({
    label,
    ...Object.fromEntries(series.map(({ color, counts }) => [color, counts[index]])),
  }));

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={data}
          xKey="label"
          series={series.map(({ color }) => ({ yKey: color, color: colors[color] }))}
          width={width}
          height={CHART_HEIGHT}
          yDomain={[0, maxCount * Y_DOMAIN_RATIO]}
          barRadius={4}
          barWidthRatio={Math.min(0.8, MAX_GROUP_WIDTH_RATIO * labels.length)}
          barGapRatio={0.04}
          labelStrategy="show"
          legend={false}
          showValuesOnTopOfBars
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            text: colors.text,
            mutedText: colors.mutedText,
            typography: {
              fontFamily: FONT_FAMILIES.regular,
              axisLabelSize: TEXT_STYLES.caption.fontSize,
            },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the library's padding, which includes room for the hidden y axis.
  chart: { height: CHART_HEIGHT, margin: -SPACING.md, marginLeft: -SPACING.xxl },
});
