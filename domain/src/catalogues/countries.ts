import englishNames from 'i18n-iso-countries/langs/en.json';
import { compareStrings, toSearchKey } from '../text';
import { createCatalogue, type Catalogue, type CatalogueEntry } from './catalogue';

// Passports print the nationality as an adjective, so the main crew-supplying countries are found by it too.
const DEMONYMS: Record<string, string> = {
  BD: 'Bangladeshi',
  BG: 'Bulgarian',
  CN: 'Chinese',
  DE: 'German',
  DK: 'Danish',
  EG: 'Egyptian',
  ES: 'Spanish',
  FR: 'French',
  GB: 'British',
  GE: 'Georgian',
  GR: 'Greek',
  HR: 'Croatian',
  ID: 'Indonesian',
  IN: 'Indian',
  IT: 'Italian',
  LK: 'Sri Lankan',
  LV: 'Latvian',
  MM: 'Burmese',
  MY: 'Malaysian',
  NL: 'Dutch',
  NO: 'Norwegian',
  PH: 'Filipino',
  PK: 'Pakistani',
  PL: 'Polish',
  RO: 'Romanian',
  RU: 'Russian',
  TR: 'Turkish',
  UA: 'Ukrainian',
  US: 'American',
  VN: 'Vietnamese',
};

/** The library lists it for both CG and CD. */
const AMBIGUOUS_NAME = 'Congo';

function buildCountryEntry([countryCode, names]: [string, string | string[]]): CatalogueEntry {
  const [name = countryCode, ...otherNames] = [names].flat().filter((text) => text !== AMBIGUOUS_NAME);
  const demonym = DEMONYMS[countryCode];
  return { name, aliases: [...(demonym ? [demonym] : []), ...otherNames, countryCode] };
}

export const COUNTRIES: Catalogue = createCatalogue(
  Object.entries(englishNames.countries)
    .map(buildCountryEntry)
    .sort((first, second) => compareStrings(toSearchKey(first.name), toSearchKey(second.name))),
);
