import {
  countryName,
  type DateRange,
  describeZone,
  type Destination,
  searchCountries,
  zonesOfCountry,
} from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { space } from '../lib/theme';
import ChoiceRow from './ChoiceRow';
import PlaceSearch from './PlaceSearch';
import SearchList from './SearchList';
import ZoneRow from './ZoneRow';

interface DestinationSheetProps {
  dates: DateRange;
  onChoose: (destination: Destination) => void;
  onClose: () => void;
}

const TITLES = { place: 'Destination', country: 'Which country?', zone: 'Which time zone?' };

/** A search, and for a place that it lacks: the country, then the zone if there are several. */
export default function DestinationSheet({
  dates,
  onChoose,
  onClose,
}: DestinationSheetProps): ReactNode {
  const [step, setStep] = useState<keyof typeof TITLES>('place');
  const [city, setCity] = useState('');
  const [countryQuery, setCountryQuery] = useState('');
  const [countryCode, setCountryCode] = useState('');
  const name = city.trim();
  const countries = step === 'country' ? searchCountries(countryQuery) : [];

  const chooseCountry = (code: string): void => {
    const [timeZone, ...others] = zonesOfCountry(code);
    if (timeZone && others.length === 0) {
      onChoose({ name, countryCode: code, timeZone });
    } else {
      setCountryCode(code);
      setStep('zone');
    }
  };

  return (
    <Sheet tall title={TITLES[step]} onClose={onClose}>
      {step === 'place' && (
        <PlaceSearch
          query={city}
          onQuery={setCity}
          onChoose={onChoose}
          onUnlisted={() => setStep('country')}
        />
      )}
      {step === 'country' && (
        <SearchList
          label="Search countries"
          placeholder="Country"
          query={countryQuery}
          onQuery={setCountryQuery}
          onSubmit={() => countryQuery && countries[0] && chooseCountry(countries[0])}
          items={countries}
          keyOf={code => code}
          row={code => <ChoiceRow title={countryName(code)} onPress={() => chooseCountry(code)} />}
          header={
            <AppText variant="small" quiet aria-live="polite">
              {countries.length > 0 ? `Where is ${name}?` : 'No country matches.'}
            </AppText>
          }
        />
      )}
      {step === 'zone' && (
        <ScrollView>
          <AppText variant="small" quiet style={styles.lead}>
            {`Clocks differ across this country. Which does ${name} keep?`}
          </AppText>
          {zonesOfCountry(countryCode).map(zone => (
            <ZoneRow
              key={zone}
              choice={describeZone(zone)}
              dates={dates}
              onChoose={timeZone => onChoose({ name, countryCode, timeZone })}
            />
          ))}
        </ScrollView>
      )}
      {step !== 'place' && (
        <Button
          kind="plain"
          small
          icon="arrow-left"
          label={step === 'zone' ? 'Change the country' : 'Change the place'}
          onPress={() => setStep(step === 'zone' ? 'country' : 'place')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ lead: { paddingBottom: space.m } });
