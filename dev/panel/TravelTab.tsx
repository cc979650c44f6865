import { type ReactNode, useState } from 'react';
import { METERS_PER_DEGREE, metersBetween, type Point } from '@/domain/geo';
import { changeTraffic, currentWorld } from '../browser/world';
import { centerOf, isInside } from '../phone/location';
import type { SimulatedPhone } from '../phone/phone';
import { sampleStation } from '../sample/stations';
import { Toggle } from '../screen/Toggle';
import type { StackInfo } from '../stack';
import type { Traffic } from '../world';
import { Action, Row, Section, SegmentsRow, SelectRow } from './controls';

const STATIONS = ['신림', '강남', '홍대입구', '시청', '여의도', '성수', '잠실'].map(sampleStation);
const STATION_OPTIONS = Object.fromEntries(
  STATIONS.map(({ name, nameEn }) => [name, `${nameEn} Station`]),
);
const LATE_MINUTES = 7;
const TROUBLES = {
  none: undefined,
  late: { lateMinutes: LATE_MINUTES },
  cancelled: { cancelled: true },
};

const northOf = ({ lat, lng }: Point, meters: number): Point => ({
  lat: lat + meters / METERS_PER_DEGREE,
  lng,
});

function PositionSection({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { os, app, position, geofences } = phone.state;
  const metersTo = (station: Point): number => metersBetween(position, station);
  const [nearest] = STATIONS.toSorted((a, b) => metersTo(a) - metersTo(b));
  const meters = metersTo(nearest);
  const regions = Object.values(geofences).flat();
  const warning =
    os === 'android' && app === 'killed'
      ? 'Android does not start an ended app for a geofence. Open or wake the app first.'
      : undefined;
  return (
    <Section
      title="Position"
      note={regions.length > 0 ? warning : 'Geofences appear here while the app watches a trip.'}
    >
      <div className="card">
        <SelectRow
          icon="crosshairs-gps"
          label="The phone is at"
          options={STATION_OPTIONS}
          value={meters < 1 ? nearest.name : `${Math.round(meters)} m from ${nearest.nameEn}`}
          onChange={(name) => phone.moveTo(sampleStation(name))}
        />
        {regions.map((region, index) => {
          const inside = isInside(region, position);
          const end = region.identifier?.includes('|origin|') ? 'the start' : 'the place';
          const label = `${inside ? 'Within' : 'Beyond'} ${region.radius} m of ${end}`;
          const target = northOf(centerOf(region), inside ? 2 * region.radius : 0);
          return (
            <Row key={index} icon="map-marker-radius-outline" label={label}>
              <Action label={inside ? 'Leave' : 'Enter'} onClick={() => phone.moveTo(target)} />
            </Row>
          );
        })}
      </div>
    </Section>
  );
}

interface Props {
  phone: SimulatedPhone;
  stack: StackInfo;
}

function TrafficSection({ phone, stack: { railLines } }: Props): ReactNode {
  const { jam = false, trains } = currentWorld();
  const [line, setLine] = useState(trains?.line ?? '2호선');
  const trouble = trains ? (trains.cancelled ? 'cancelled' : 'late') : 'none';
  function cause(traffic: Traffic): void {
    changeTraffic(traffic);
    void phone.app?.refreshWidget();
  }
  function setTrains(chosenLine: string, chosenTrouble: keyof typeof TROUBLES): void {
    const details = TROUBLES[chosenTrouble];
    setLine(chosenLine);
    cause({ trains: details && { line: chosenLine, ...details } });
  }
  return (
    <Section
      title="Live conditions"
      note="A change here also refreshes the widget, so trips that leave within three hours are worked out again at once."
    >
      <div className="card">
        <Toggle
          icon="car-multiple"
          label="Traffic jam"
          on={jam}
          onChange={(on) => cause({ jam: on })}
        />
        <SelectRow
          icon="transit-connection-variant"
          label="Line"
          options={Object.fromEntries(railLines.map((name) => [name, name]))}
          value={line}
          onChange={(chosen) => setTrains(chosen, trouble)}
        />
        <SegmentsRow
          icon="train"
          label="Trains"
          options={{ none: 'On time', late: `+${LATE_MINUTES} min`, cancelled: 'Cancelled' }}
          value={trouble}
          onChange={(chosen) => setTrains(line, chosen)}
        />
      </div>
    </Section>
  );
}

export function TravelTab({ phone, stack }: Props): ReactNode {
  return (
    <>
      <PositionSection phone={phone} />
      {stack.emulators && <TrafficSection phone={phone} stack={stack} />}
    </>
  );
}
