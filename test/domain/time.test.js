import { execFileSync } from 'node:child_process';

// Jest cannot change the time zone of its own process.
function evaluateInZone(timeZone, expression) {
  const script = `
    import * as time from './functions/domain/time.js';
    import { listDepartures } from './functions/domain/schedules.js';
    const sunday = Date.parse('2027-03-14T02:30:00+05:30');
    console.log(JSON.stringify(${expression}));`;
  return JSON.parse(
    execFileSync('node', ['--input-type=module', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
    }),
  );
}

// 02:30 on 14 March 2027 does not exist in Los Angeles, where daylight saving time starts.
describe.each(['UTC', 'America/Los_Angeles'])('with the process in %s', (timeZone) => {
  test.each([
    ['time.formatDateTime(sunday)', 'Sun 14 Mar, 2:30 am'],
    ['time.getIsoWeekday(sunday)', 7],
    ["time.getAgeYears('2009-03-14', sunday)", 18],
    ["time.parseIsoDate('2027-03-14')", Date.parse('2027-03-13T18:30:00Z')],
    [
      'listDepartures(sunday, [1], sunday - 1).map(time.formatDateTime)',
      ['Mon 15 Mar, 2:30 am', 'Mon 22 Mar, 2:30 am'],
    ],
  ])('%s uses IST', (expression, expected) =>
    expect(evaluateInZone(timeZone, expression)).toEqual(expected),
  );
});
