import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { groupBy } from '@/domain/groupBy';
import { DataError } from '../../read/dataError';
import { readDocument } from '../../read/document';
import type { DataFile } from '../../read/files';
import { inServiceDay } from '../serviceDay';
import { inTimeOrder, type TrainCall, type UndatedTrain } from './trains';

const DAYS = { 1: '평일', 2: '토요일', 3: '휴일' };

const digits = z.string().regex(/^\d+$/, 'expected a number').transform(Number);
const itemSchema = z.object({
  trainno: z.string(),
  hour: digits.pipe(z.number().max(26)),
  time: digits.pipe(z.number().max(59)),
  day: z.enum(['1', '2', '3']),
  endcode: digits,
});
const responseSchema = z.object({
  response: z.object({
    body: z.object({ scode: digits, line: digits, sname: z.string(), item: z.array(itemSchema) }),
    totalCount: digits.optional(),
  }),
});
const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'item' });

interface Departure extends Omit<UndatedTrain, 'calls'> {
  station: string;
  code: number;
  endCode: number;
  departure: number;
}

async function readDepartures({ name: file, path }: DataFile): Promise<Departure[]> {
  const { response } = await readDocument(
    path,
    'euc-kr',
    (text) => xml.parse(text, true),
    responseSchema,
  );
  const { body, totalCount = 0 } = response;
  if (body.item.length < totalCount) {
    throw new DataError(file, `it holds ${body.item.length} of ${totalCount} departures`);
  }
  return body.item.map((item) => ({
    file,
    number: item.trainno,
    line: `부산 ${body.line}호선`,
    days: DAYS[item.day],
    station: body.sname,
    code: body.scode,
    endCode: item.endcode,
    departure: item.hour * 3600 + item.time * 60,
  }));
}

/** Two termini list no arrivals, so their last hop takes as long as the first hop back. */
function unlistedArrival(last: Departure, trains: Departure[][]): TrainCall[] {
  if (last.code === last.endCode) return [];
  const back = trains.find(([from, to]) => from.code === last.endCode && to?.code === last.code);
  if (!back) return [];
  const seconds = inServiceDay(back[1].departure) - inServiceDay(back[0].departure);
  return [{ station: back[0].station, arrival: last.departure + seconds }];
}

/** A file of departures per station and day type. Trains are put together by their numbers. */
export async function readBusanTrains(files: DataFile[]): Promise<UndatedTrain[]> {
  const departures: Departure[] = [];
  for (const file of files) departures.push(...(await readDepartures(file)));
  const byTrain = groupBy(departures, ({ line, days, number }) => `${line} ${days} ${number}`);
  const trains = [...byTrain.values()].map(inTimeOrder);
  return trains.map((listed) => {
    const last = listed[listed.length - 1];
    const { file, number, line, days } = last;
    return { file, number, line, days, calls: [...listed, ...unlistedArrival(last, trains)] };
  });
}
