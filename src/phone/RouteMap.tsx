import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { Point } from '@/domain/geo';
import { routeLines } from '@/domain/routeLines';
import type { RouteMapProps } from '@/services/platform';
import { usePalette } from '@/theme/ThemeProvider';

/** A pin stands above its point, so there is more room above and below than beside. */
const ROOM = { lat: 1.9, lng: 1.4 };
/** About 400 m, so that a short walk still shows its neighbourhood. */
const LEAST_DEGREES = 0.004;
const DOTS = [2, 8];

const coordinate = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(points: Point[]): Region {
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = (['lat', 'lng'] as const).map(
    (axis) => {
      const values = points.map((point) => point[axis]);
      const span = Math.max(...values) - Math.min(...values);
      return [Math.min(...values) + span / 2, Math.max(LEAST_DEGREES, span * ROOM[axis])];
    },
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** For display only: touches pass through it, so the page scrolls. */
export function RouteMap({ origin, destination, legs }: RouteMapProps): ReactNode {
  const { dark, muted, accent, success } = usePalette();
  const lines = routeLines(origin, destination, legs);
  const look = dark ? 'dark' : 'light';
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        // Android reads the look only when the map is made.
        key={look}
        userInterfaceStyle={look}
        region={regionAround(lines.flatMap(({ points }) => points))}
        toolbarEnabled={false}
        showsCompass={false}
        style={StyleSheet.absoluteFill}
      >
        {lines.map(({ points, color, isDotted }, index) => (
          <Polyline
            key={`${index}.${isDotted}`}
            coordinates={points.map(coordinate)}
            strokeColor={isDotted ? muted : (color ?? accent.solid)}
            strokeWidth={isDotted ? 3 : 5}
            lineDashPattern={isDotted ? DOTS : undefined}
          />
        ))}
        <Marker coordinate={coordinate(origin)} pinColor={accent.solid} />
        <Marker coordinate={coordinate(destination)} pinColor={success.solid} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'none' } });
