// Usage: npm run outline:install -- <states.geojson> --credit "<source and licence>"
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runScript } from '../runScript.js';
import { buildOutline, encodeOutline } from './buildOutline.js';

const OUTPUT_DIRECTORY = new URL('../../functions/domain/area/', import.meta.url);

await runScript(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { credit: { type: 'string' } },
  });
  if (positionals.length !== 1)
    throw new Error('Expected one argument: the path of a GeoJSON file');
  // TextDecoder strips a byte order mark.
  const collection = JSON.parse(new TextDecoder().decode(readFileSync(positionals[0])));
  const credit = values.credit ?? collection.credit;
  if (!credit) throw new Error('--credit is required: the app shows the source of the outline');

  const outline = buildOutline(collection, credit);
  const json = `${JSON.stringify(outline)}\n`;
  writeFileSync(new URL('outline.json', OUTPUT_DIRECTORY), json);
  writeFileSync(
    new URL('outline.encoded.json', OUTPUT_DIRECTORY),
    `${JSON.stringify(encodeOutline(outline))}\n`,
  );
  console.log(`Installed outline ${outline.version} (${Buffer.byteLength(json)} bytes)`);
});
