import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Point } from '@/domain/geo';
import type { Place } from '@/domain/place';
import { isRide } from '@/domain/plan';
import { routeLines } from '@/domain/routeLines';
import type { RouteMapProps } from '@/services/platform';
import { useWords } from '@/stores/hooks';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

export const MAP_HEIGHT = 200;
const MARGIN = { x: 36, y: 50 };
const GRID = 25;
const PIN = 26;

/** Fits points into the frame, north up and true to shape. */
function fit(points: Point[], width: number): (point: Point) => [x: number, y: number] {
  const squeeze = Math.cos((points[0].lat * Math.PI) / 180);
  const extent = (values: number[]): [middle: number, span: number] => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, most - least || 1e-6];
  };
  const [lng, across] = extent(points.map((point) => point.lng));
  const [lat, down] = extent(points.map((point) => point.lat));
  const zoom = Math.min(
    (width - 2 * MARGIN.x) / (across * squeeze),
    (MAP_HEIGHT - 2 * MARGIN.y) / down,
  );
  return (point) => [
    width / 2 + (point.lng - lng) * squeeze * zoom,
    MAP_HEIGHT / 2 - (point.lat - lat) * zoom,
  ];
}

function gridPath(width: number): string {
  const ticks = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / GRID) }, (_, index) => (index + 0.5) * GRID);
  return [
    ...ticks(width).map((x) => `M${x} 0V${MAP_HEIGHT}`),
    ...ticks(MAP_HEIGHT).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** Stands in for the map where there is none: the route's true shape, in its lines' colours. */
export function RouteDiagram({ origin, destination, legs }: RouteMapProps): ReactNode {
  const words = useWords();
  const { sunken, surface, border, muted, accent, success } = usePalette();
  const [width, setWidth] = useState(320);
  const lines = routeLines(origin, destination, legs);
  const at = fit(
    lines.flatMap(({ points }) => points),
    width,
  );
  const originIsHigher = at(origin)[1] < at(destination)[1];

  function pin(place: Place, icon: IconName, tone: Tone, isAbove: boolean): ReactNode {
    const [x, y] = at(place);
    const side =
      x < width / 2
        ? { left: Math.max(space.sm, x - 40) }
        : { right: Math.max(space.sm, width - x - 40) };
    return (
      <>
        <View
          style={[
            styles.pin,
            {
              left: x - PIN / 2,
              top: y - PIN / 2,
              backgroundColor: tone.solid,
              borderColor: surface,
            },
          ]}
        >
          <Icon name={icon} size={14} color={tone.onSolid} />
        </View>
        <Text
          variant="small"
          maxScale={1}
          numberOfLines={1}
          style={[styles.label, side, { top: y + (isAbove ? -39 : 17), backgroundColor: surface }]}
        >
          {words.name(place)}
        </Text>
      </>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      style={{ backgroundColor: sunken }}
    >
      <Svg width={width} height={MAP_HEIGHT}>
        <Path d={gridPath(width)} stroke={border} strokeOpacity={0.7} />
        {lines.map(({ points, color, isDotted }, index) => (
          <Polyline
            key={index}
            points={points.map(at).join(' ')}
            fill="none"
            stroke={isDotted ? muted : (color ?? accent.solid)}
            strokeWidth={isDotted ? 3 : 5}
            strokeDasharray={isDotted ? '0.1 6' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {legs
          .filter(isRide)
          .flatMap((ride, index) =>
            [ride.from, ride.to]
              .map(at)
              .map(([x, y], end) => (
                <Circle
                  key={`${index}.${end}`}
                  cx={x}
                  cy={y}
                  r={4.5}
                  fill={surface}
                  stroke={ride.color ?? muted}
                  strokeWidth={3}
                />
              )),
          )}
      </Svg>
      {pin(origin, 'door-open', accent, originIsHigher)}
      {pin(destination, 'flag-checkered', success, !originIsHigher)}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  label: {
    position: 'absolute',
    maxWidth: '55%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
