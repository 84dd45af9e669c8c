import * as z from 'zod';
import { type Coordinates, distanceKm } from './distance';
import { guideFile } from './guide-file';

const monthly = (min: number, max: number) => z.array(z.int().min(min).max(max)).length(12);

const anchorSchema = z.strictObject({
  name: z.string().min(1),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevation: z.int(),
  highC: monthly(-50, 50),
  lowC: monthly(-60, 40),
  rainDays: monthly(0, 31),
  seaC: monthly(-2, 35).optional(),
});

export const climateFile = guideFile(
  'climate.json',
  z.strictObject({ source: z.string(), anchors: z.array(anchorSchema) }),
);

export interface Spot extends Coordinates {
  /** Metres. */
  elevation?: number | null;
}

export interface Climate {
  highC: number;
  lowC: number;
  /** Days of the month with rain or snow. */
  rainDays: number;
  /** The anchors are too far away or too different in height to stand for the place itself. */
  estimated: boolean;
}

const SAME_PLACE_KM = 40;
const SAME_HEIGHT_M = 300;
const FURTHEST_KM = 600;
const NEIGHBOURS = 3;
const COOLING_C_PER_M = 0.0055;
/** A valley says little about the peak above it, so a metre of height counts as this far. */
const KM_PER_M_OF_HEIGHT = 0.1;

/** One month's (1 to 12) typical weather, or null when no anchor is near enough to tell. */
export function typicalClimate(spot: Spot, month: number): Climate | null {
  const nearest = climateFile()
    .anchors.map(anchor => {
      const km = distanceKm(spot, anchor);
      const climb = (spot.elevation ?? anchor.elevation) - anchor.elevation;
      const remoteness = Math.max(1, km + Math.abs(climb) * KM_PER_M_OF_HEIGHT);
      return { anchor, km, climb, weight: remoteness ** -3 };
    })
    .filter(({ km }) => km <= FURTHEST_KM)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NEIGHBOURS);
  const [best] = nearest;
  if (!best) {
    return null;
  }
  const totalWeight = nearest.reduce((sum, { weight }) => sum + weight, 0);
  const blend = (series: 'highC' | 'lowC' | 'rainDays', perMetre: number): number => {
    const sum = nearest.reduce(
      (total, { anchor, climb, weight }) =>
        total + weight * (anchor[series][month - 1]! - climb * perMetre),
      0,
    );
    // Adding 0 turns -0 into 0.
    return Math.round(sum / totalWeight) + 0;
  };
  return {
    highC: blend('highC', COOLING_C_PER_M),
    lowC: blend('lowC', COOLING_C_PER_M),
    rainDays: blend('rainDays', 0),
    estimated: best.km > SAME_PLACE_KM || Math.abs(best.climb) > SAME_HEIGHT_M,
  };
}

const SEA_KM = 70;

/** The month's typical sea temperature, or null away from the coastal anchors. */
export function typicalSeaC(spot: Spot, month: number): number | null {
  const [nearest] = climateFile()
    .anchors.map(anchor => ({ seaC: anchor.seaC, km: distanceKm(spot, anchor) }))
    .filter(({ seaC, km }) => seaC && km <= SEA_KM)
    .sort((a, b) => a.km - b.km);
  return nearest?.seaC?.[month - 1] ?? null;
}
