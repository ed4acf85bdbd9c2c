import type { Coordinates, SourceCity, SourcePostalLocality, Sources } from './sources';

export type Row = (string | number)[];

// These limits keep the server's first start to a few seconds.
const MIN_CITY_POPULATION = 5_000;
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 100_000;
const MIN_METROPOLIS_POPULATION = 2_000_000;
const METROPOLIS_RADIUS_DEGREES = 0.2;

const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];
const ABANDONED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW', 'PPLCH'];

const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK Great Britain',
  TR: 'Turkey',
  US: 'USA',
};

// GeoNames numbers the regions of these countries, whose residents write postal abbreviations.
const REGION_ABBREVIATIONS: Record<string, string> = {
  'AU.01': 'ACT',
  'AU.02': 'NSW',
  'AU.03': 'NT',
  'AU.04': 'QLD',
  'AU.05': 'SA',
  'AU.08': 'WA',
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.09': 'PE PEI',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
};

function isCityIncluded(city: SourceCity): boolean {
  if (!city.timeZone || ABANDONED_FEATURE_CODES.includes(city.featureCode)) return false;
  return city.population >= MIN_CITY_POPULATION || CAPITAL_FEATURE_CODES.includes(city.featureCode);
}

function formatCoordinates({ latitude, longitude }: Coordinates, digitCount: number): Row {
  return [Number(latitude.toFixed(digitCount)), Number(longitude.toFixed(digitCount))];
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...Map.groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** GeoNames also lists machine transliterations, in lower case, and airport codes ("LOS" for Lagos). */
function isSearchableName(alternateName: string, city: SourceCity): boolean {
  const initials = city.name.replace(/[^A-Z]/g, '');
  const isAirportCode = /^[A-Z]{3}$/.test(alternateName) && alternateName !== initials;
  return !isAirportCode && !/^[a-z]/.test(alternateName);
}

function listAlternateNames(city: SourceCity): string[] {
  const listedNames = city.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES ? city.alternateNames : [];
  const names = [
    city.name.replace(/^St\.? /, 'Saint '),
    city.name.replace(/^Saint[ -]/, 'St '),
    ...listedNames.filter((name) => isSearchableName(name, city)),
  ];
  return [...new Set(names)].filter((name) => name !== city.name);
}

function buildRegionRows(cities: SourceCity[]): Row[] {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  return removeDuplicates(cities, (city) => `${city.countryCode}.${city.region}`).map(
    ({ countryCode, regionCode, region }) => {
      const abbreviation =
        REGION_ABBREVIATIONS[`${countryCode}.${regionCode}`] ?? regionCode.replace(/.*\d.*/, '');
      const names = [
        region,
        abbreviation,
        countryNames.of(countryCode),
        countryCode,
        COUNTRY_ALIASES[countryCode],
      ];
      return [countryCode, region, names.filter(Boolean).join(' ')];
    },
  );
}

/** India lists every village post office: keep them all around a metropolis, and one per code elsewhere. */
function selectIndiaPostalLocalities({ cities, indiaPostalLocalities }: Sources): SourcePostalLocality[] {
  const metropolises = cities.filter(
    (city) => city.countryCode === 'IN' && city.population >= MIN_METROPOLIS_POPULATION,
  );
  const isInMetropolis = ({ latitude, longitude }: Coordinates): boolean =>
    metropolises.some(
      (city) => Math.hypot(city.latitude - latitude, city.longitude - longitude) < METROPOLIS_RADIUS_DEGREES,
    );
  return removeDuplicates(indiaPostalLocalities, (locality) =>
    isInMetropolis(locality) ? `${locality.postalCode} ${locality.name}` : locality.postalCode,
  );
}

function buildAddressRows(sources: Sources): Row[] {
  const usRows = sources.usPostalLocalities.map((locality) => [
    'postal_locality',
    `${locality.name}, ${locality.regionCode} ${locality.postalCode}`,
    locality.name,
    ...formatCoordinates(locality, 3),
  ]);
  const indiaRows = selectIndiaPostalLocalities(sources).map((locality) => {
    const name = locality.name.replace(/ \(.*\)| [BHS]\.?O\.?$/g, '');
    const names = [...new Set([name, locality.district, locality.region])].filter(Boolean);
    const label = `${names.join(', ')} ${locality.postalCode}`;
    return ['postal_locality', label, locality.district, ...formatCoordinates(locality, 3)];
  });
  const streetRows = sources.streetAddresses.map(
    ({ address1, city = '', state, postalCode, coordinates }) => [
      'street_address',
      [address1, city, `${state} ${postalCode}`].filter(Boolean).join(', '),
      city,
      ...formatCoordinates({ latitude: coordinates.lat, longitude: coordinates.lng }, 6),
    ],
  );
  return removeDuplicates([...usRows, ...indiaRows, ...streetRows], (row) => String(row[1]));
}

/** Returns the rows of each file, in the column order of server/src/gazetteer/extract.rs. */
export function buildTables(sources: Sources): Record<string, Row[]> {
  const cities = sources.cities.filter(isCityIncluded);
  return {
    cities: cities.map((city) => [
      city.id,
      city.name,
      city.region,
      city.countryCode,
      ...formatCoordinates(city, 4),
      city.timeZone,
      city.population,
      listAlternateNames(city).join('|'),
    ]),
    regions: buildRegionRows(cities),
    addresses: buildAddressRows(sources),
  };
}
