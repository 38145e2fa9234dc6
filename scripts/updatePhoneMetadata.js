// Extracts India's numbering plan from libphonenumber-js, so that the app bundles no other country.
import { writeFileSync } from 'node:fs';
import metadata from 'libphonenumber-js/min/metadata';

const indiaMetadata = {
  version: metadata.version,
  country_calling_codes: { 91: ['IN'] },
  countries: { IN: metadata.countries.IN },
  nonGeographic: {},
};

writeFileSync(
  new URL('../functions/domain/phoneMetadata.json', import.meta.url),
  `${JSON.stringify(indiaMetadata)}\n`,
);
