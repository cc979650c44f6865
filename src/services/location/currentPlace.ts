import { searchPlaces } from '@/api/travel';
import { placeSchema, type Place } from '@/domain/place';
import type { Base } from '../base';

/** Where the phone is, under a readable name when the server can give one. */
export async function currentPlace({ platform, api, words }: Base): Promise<Place> {
  const { coords } = await platform.location.getCurrentPositionAsync();
  const here = { lat: coords.latitude, lng: coords.longitude };
  const [named] = await searchPlaces(api, '', here).catch(() => []);
  if (named) return placeSchema.parse({ ...named, ...here });
  const address = `${here.lat.toFixed(4)}, ${here.lng.toFixed(4)}`;
  return { ...here, name: words.getState().t('places.unnamedPosition'), address };
}
