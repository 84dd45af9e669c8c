import { countries, type TCountryCode } from 'countries-list';

export const isCountryCode = (code: string): boolean => Object.hasOwn(countries, code);

export const countryName = (code: string): string => countries[code as TCountryCode]?.name ?? code;
