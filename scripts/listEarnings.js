// Usage: npm run -s earnings -- --project <id> --from <YYYY-MM-DD> --to <YYYY-MM-DD>
import { parseArgs } from 'node:util';
import { stringify } from 'csv-stringify/sync';
import { PAISE_PER_RUPEE } from '../functions/domain/fares.js';
import { DAY_MS } from '../functions/domain/limits.js';
import { formatIsoDate, parseIsoDate } from '../functions/domain/time.js';
import { listEarnings } from '../functions/services/earnings.js';
import { connectProject } from './connectProject.js';
import { runScript } from './runScript.js';

const COLUMNS = [
  'pilotId',
  'name',
  'phone',
  'rupees',
  'bookingCount',
  'unfinishedCount',
  'purgeDate',
];

function parseDateOption(name, value = '') {
  const epochMs = parseIsoDate(value);
  if (formatIsoDate(epochMs) !== value)
    throw new Error(`--${name} must be a YYYY-MM-DD date, got "${value}"`);
  return epochMs;
}

await runScript(async () => {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, from: { type: 'string' }, to: { type: 'string' } },
  });
  const startAt = parseDateOption('from', values.from);
  const endAt = parseDateOption('to', values.to) + DAY_MS;
  if (endAt <= startAt) throw new Error(`--to (${values.to}) is before --from (${values.from})`);

  const earnings = await listEarnings(connectProject(values.project), { startAt, endAt });
  const rows = earnings.map((row) => ({
    ...row,
    rupees: (row.amount / PAISE_PER_RUPEE).toFixed(2),
    purgeDate: row.purgeAt && formatIsoDate(row.purgeAt),
  }));
  process.stdout.write(stringify(rows, { header: true, columns: COLUMNS, escape_formulas: true }));
});
