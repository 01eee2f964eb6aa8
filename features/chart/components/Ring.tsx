import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Slice, VictoryPie } from 'victory-native';
import { Text } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import type { ShareRange } from '../../../services/charts';
import { PaintedPath } from './victoryShapes';

const HOLE = 0.62;
const HALO = 7;
/** A sliver's halo is widened to this share of a turn, so that it can be seen. */
const SHORTEST_HALO = 0.006;

interface Props {
  size: number;
  parts: { share: number; color: string }[];
  chosen: ShareRange | undefined;
  centre: { label: string; value: string } | undefined;
}

export function Ring({ size, parts, chosen, centre }: Props): ReactNode {
  const palette = usePalette();
  const radius = size / 2 - HALO;
  const shared = {
    standalone: false,
    width: size,
    height: size,
    labels: () => null,
    dataComponent: <Slice pathComponent={<PaintedPath />} />,
  };
  const textWidth = 2 * radius * HOLE - 16;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <G testID="chart-sectors">
          <VictoryPie
            {...shared}
            data={parts.map(({ share }, x) => ({ x, y: share }))}
            colorScale={parts.map(({ color }) => color)}
            radius={radius}
            innerRadius={radius * HOLE}
            style={{ data: { stroke: palette.card, strokeWidth: 1.5 } }}
          />
        </G>
        {chosen ? (
          <VictoryPie
            {...shared}
            data={[1]}
            colorScale={[palette.text]}
            startAngle={360 * chosen.start}
            endAngle={360 * Math.max(chosen.end, chosen.start + SHORTEST_HALO)}
            radius={radius + HALO - 1}
            innerRadius={radius + 2}
            cornerRadius={2}
          />
        ) : null}
      </Svg>
      {centre ? (
        <View style={[styles.centre, { width: textWidth }]}>
          <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {centre.label}
          </Text>
          <Text
            variant="title"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: Math.min(22, (1.5 * textWidth) / centre.value.length) }}
          >
            {centre.value}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  centre: { position: 'absolute', alignItems: 'center' },
});
