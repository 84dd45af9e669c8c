export * from './ages';
export * from './booking';
export { searchCountries, zonesOfCountry } from './country-choices';
export * from './departure';
export * from './draft';
export * from './entitlement';
export * from './travellers';
export * from './zone-choices';
