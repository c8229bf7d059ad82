import type { Coordinates } from '../../types/location';
import type { TimeRange } from '../../types/timeRange';
import { MS_PER_HOUR } from '../instants';
import { roundNumber } from './rounding';

const EARTH_RADIUS_KM = 6_371;
const MAX_SAME_AREA_DISTANCE_KM = 50;

/** How long after a position fix the user is taken to be in its area. */
const FIX_VALIDITY_MS = 6 * MS_PER_HOUR;

/** The latest rounded coordinates, and the time during which the user is taken to be near them. */
export interface KnownLocation extends Coordinates, TimeRange {}

export interface PreviousCapture {
  location: KnownLocation | null;
  /** After a restore, or weather being turned off, the journal has weather from an unknown position. */
  hasStoredWeather: boolean;
}

/** Two decimals are about 1 km. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: roundNumber(latitude, 2), longitude: roundNumber(longitude, 2) };
}

/** Uses the haversine formula. */
function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const computeHaversine = (degrees: number): number => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    computeHaversine(second.latitude - first.latitude) +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      computeHaversine(second.longitude - first.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function getArrivalMs(
  { location, hasStoredWeather }: PreviousCapture,
  fix: Coordinates,
  fixMs: number,
): number {
  if (location === null && !hasStoredWeather) {
    // The first fix reveals no move, so it also stands for the past.
    return 0;
  }
  // After a move the arrival time is unknown. One hour covers an attack that has just been logged.
  const isSameArea =
    location !== null && computeDistanceKm(location, fix) <= MAX_SAME_AREA_DISTANCE_KM;
  return isSameArea ? location.startMs : fixMs - MS_PER_HOUR;
}

export function applyPositionFix(
  previous: PreviousCapture,
  fix: Coordinates,
  fixMs: number,
): KnownLocation {
  // A whole hour keeps the stored value unchanged between fixes that are minutes apart.
  const endMs = Math.floor(fixMs / MS_PER_HOUR) * MS_PER_HOUR + FIX_VALIDITY_MS;
  return { ...roundCoordinates(fix), startMs: getArrivalMs(previous, fix, fixMs), endMs };
}

export function isLocationKnownAt(location: KnownLocation, timestampMs: number): boolean {
  return timestampMs >= location.startMs && timestampMs <= location.endMs;
}
