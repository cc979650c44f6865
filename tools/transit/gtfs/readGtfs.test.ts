import { describe, expect, it } from 'vitest';
import { zipOf } from '../../../test/support/dataFiles';
import { callsText, GTFS, importFiles } from '../../../test/support/transitFiles';

const read = (changes = {}) => importFiles({ 'gtfs/city.zip': zipOf({ ...GTFS, ...changes }) });
const stopTimes = (rows: string) => ({
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type\n${rows}`,
});

describe('a GTFS feed', () => {
  it('gives its lines, stops and trips, under ids of its own', async () => {
    const { lines, stops, runs } = await read();
    expect(lines).toEqual([{ id: 'city:r', name: '한빛선', kind: 'rail', color: '#00AA88' }]);
    expect(stops[0]).toEqual({ id: 'city:a', name: '가람', lat: 37.5, lng: 127 });
    expect(runs).toMatchObject([
      {
        id: 't',
        service: { weekdays: [1, 2, 3, 4, 5], from: '2026-10-01', until: '2027-12-31' },
        dataset: { date: '2026-10-01', credit: '한빛교통' },
      },
    ]);
    expect(callsText(runs[0])).toBe('a 08:00, b 08:02-08:02:30, c 08:08');
  });

  it('reads the same when zipped as a folder on a Mac, with byte-order marks', async () => {
    const entries = Object.entries(GTFS).flatMap(([name, text]) => [
      [`feed/${name}`, `\ufeff${text.replace('Asia/Seoul', 'Korea')}`],
      [`__MACOSX/feed/._${name}`, '\0\x05'],
    ]);
    expect(await importFiles({ 'gtfs/city.zip': zipOf(Object.fromEntries(entries)) })).toEqual(
      await read(),
    );
  });

  it('is replaced by a later edition of the same name', async () => {
    const feed = zipOf(GTFS);
    const { runs } = await importFiles({
      'gtfs/city-20260101.zip': feed,
      'gtfs/city-20261201.zip': feed,
      'gtfs/town-20260601.zip': feed,
    });
    expect(runs.map(({ lineId, dataset }) => `${lineId} ${dataset.date}`)).toEqual([
      'city:r 2026-12-01',
      'town:r 2026-06-01',
    ]);
  });

  it('adds and removes dates, with or without a calendar', async () => {
    const dates = {
      'calendar_dates.txt': 'service_id,date,exception_type\nweek,20270102,1\nweek,20270101,2',
    };
    const exceptions = { added: ['2027-01-02'], removed: ['2027-01-01'] };
    expect((await read(dates)).runs[0].service).toMatchObject({
      weekdays: [1, 2, 3, 4, 5],
      ...exceptions,
    });
    expect((await read({ ...dates, 'calendar.txt': '' })).runs[0].service).toMatchObject({
      weekdays: [],
      ...exceptions,
    });
  });

  it('orders calls by sequence, fills blank times by distance and carries on past midnight', async () => {
    const { runs } = await read(stopTimes('t,0:04:00,,c,10\nt,,,b,9\nt,,23:56:00,a,1'));
    expect(callsText(runs[0])).toBe('a 23:56, b 23:58, c 24:04');
  });

  it('keeps to where passengers may get on and off', async () => {
    const { runs } = await read(
      stopTimes('t,8:00:00,,a,1,0,1\nt,8:02:00,,b,2,1,1\nt,8:08:00,,c,3,1,'),
    );
    expect(runs[0].calls).toMatchObject([
      { sequence: 1, only: 'on' },
      { sequence: 3, only: 'off' },
    ]);
  });

  it('turns exact frequencies into trips, and the others into headways', async () => {
    const { runs, headwayRoutes } = await read({
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs,exact_times
        t,06:00:00,06:20:00,600,1
        t,10:00:00,12:00:00,300,
        t,12:00:00,13:00:00,0,1`,
    });
    expect(runs.map(callsText)).toEqual([
      'a 06:00, b 06:02-06:02:30, c 06:08',
      'a 06:10, b 06:12-06:12:30, c 06:18',
    ]);
    expect(headwayRoutes).toMatchObject([
      {
        offsets: [0, 150, 480],
        periods: { weekday: { first: 36_000, last: 43_200, headway: 300 } },
        service: { weekdays: [1, 2, 3, 4, 5] },
      },
    ]);
  });

  it("gives platforms their station's name and transfer time", async () => {
    const { stops, transfers } = await read({
      'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
        s,가람,37.5,127,1,
        door,1번 출구,37.5,127,2,s
        a,1번 승강장,,,0,s
        c,다솜,37.54,127,,`,
      'transfers.txt': 'from_stop_id,to_stop_id,transfer_type,min_transfer_time\ns,c,2,180\nc,s,3,',
    });
    expect(stops).toMatchObject([
      { id: 'city:a', name: '가람', lat: 37.5, stationId: 'city:s' },
      { id: 'city:c' },
    ]);
    expect(transfers).toEqual([{ fromStopId: 'city:a', toStopId: 'city:c', seconds: 180 }]);
  });

  it('reports the trips that it cannot use', async () => {
    const { runs, report } = await read({
      'trips.txt': `${GTFS['trips.txt']}\nr,week,back\nr,never,x\nlost,week,y`,
      'stop_times.txt': `${GTFS['stop_times.txt']}\nback,9:00:00,9:00:00,a,1\nback,8:00:00,8:00:00,b,2`,
    });
    expect(runs).toHaveLength(1);
    expect(report).toMatch(/1 {2}times out of order\s+1 {2}unknown service\s+1 {2}unknown route/);
  });

  it.each([
    [{ 'stops.txt': '' }, 'city.zip: it has no stops.txt'],
    [{ 'old/stops.txt': GTFS['stops.txt'] }, 'city.zip: it has two stops.txt'],
    [{ 'trips.txt': 'route_id,trip_id\nr,t' }, 'city.zip (trips.txt): it has no column service_id'],
    [
      { 'agency.txt': 'agency_name,agency_timezone\nA,Europe/Paris' },
      'Europe/Paris, not Korean time',
    ],
    [
      { 'calendar.txt': GTFS['calendar.txt'].replace('20261001', '01/10/2026') },
      '"01/10/2026" is not a date',
    ],
    [
      { 'calendar.txt': GTFS['calendar.txt'].replace('week,1', 'week,Y') },
      '"Y" stands where 1 or 0 must',
    ],
    [stopTimes('t,soon,,a,1'), 'city.zip (stop_times.txt): "soon" is not a time'],
  ])('is refused with its name and the cause: %#', async (changes, message) => {
    await expect(read(changes)).rejects.toThrow(message);
  });
});
