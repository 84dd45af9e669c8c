import { type DateRange, offsetsInWords, type ZoneChoice } from '@countdown/core';
import type { ReactElement } from 'react';
import ChoiceRow from './ChoiceRow';

interface ZoneRowProps {
  choice: ZoneChoice;
  dates: DateRange;
  chosen?: boolean;
  onChoose: (zone: string) => void;
}

export default function ZoneRow({ choice, dates, chosen, onChoose }: ZoneRowProps): ReactElement {
  const { zone, city, clock, country } = choice;
  return (
    <ChoiceRow
      title={city}
      details={[country ? `${country} · ${clock}` : 'The same all year', zone]}
      aside={country && offsetsInWords(zone, dates)}
      chosen={chosen}
      onPress={() => onChoose(zone)}
    />
  );
}
