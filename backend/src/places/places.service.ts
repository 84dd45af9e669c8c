import type { Place } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { distanceKm } from '../guide/distance';
import { Gazetteer } from './gazetteer';
import { readIndexFile } from './index-file';
import { Ranking } from './ranking';
import { type Reading, readingsOf } from './readings';
import { wordsOf } from './words';

export type LocatedPlace = Place & { elevation: number | null };

/** Readings multiply with the words, and the longest real names have fewer than this. */
const MAX_WORDS = 10;
/** A namesake further off than this is another place, unless it is far less likely. */
const SAME_PLACE_KM = 50;
const CLEAR_LEAD = 1.2;

@Injectable()
export class PlacesService {
  private readonly gazetteer = new Gazetteer(readIndexFile());

  /** Best first. */
  search(q: string): Place[] {
    const readings = this.read(q);
    const ranking = new Ranking(this.gazetteer);
    // Surest first, since the best score so far decides which guesses are worth making.
    readings.forEach(reading => ranking.addExact(reading));
    readings.forEach(reading => ranking.addUnfinished(reading));
    readings.forEach(reading => ranking.addWithoutKindWords(reading));
    readings.forEach(reading => ranking.addWithTypo(reading));
    readings.forEach(reading => ranking.addAmongUnknownWords(reading));
    return ranking.candidates.map(({ row }) => this.gazetteer.place(row));
  }

  /** The one place in a country with this name. Nobody checks the result, so it never guesses. */
  locate(city: string, countryCode: string): LocatedPlace | null {
    const { gazetteer } = this;
    const ranking = new Ranking(gazetteer);
    for (const reading of this.read(city)) {
      const where = (row: number): number =>
        gazetteer.setting(row).countryCode === countryCode ? (reading.where?.(row) ?? 0) : Infinity;
      ranking.addExact({ ...reading, where });
    }
    const [best, ...others] = ranking.candidates;
    if (!best) {
      return null;
    }
    const place = gazetteer.place(best.row);
    const hasRival = others.some(
      ({ row, score }) =>
        best.score - score < CLEAR_LEAD && distanceKm(place, gazetteer.point(row)) > SAME_PLACE_KM,
    );
    return hasRival ? null : { ...place, elevation: gazetteer.elevation(best.row) };
  }

  private read(text: string): Reading[] {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    return words.length > 0 ? readingsOf(this.gazetteer, words) : [];
  }
}
