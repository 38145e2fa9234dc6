import { MINUTE_MS, SCHEDULE } from '../../../functions/domain/limits.js';
import { DateTimeField } from './DateTimeField';

const SUGGESTION_STEP_MS = 15 * MINUTE_MS;

const getDepartureRange = (now) => ({
  min: now,
  max: now + SCHEDULE.horizonMs,
  initial: (Math.round(now / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS,
});

export function DepartureField(props) {
  return (
    <DateTimeField label="Departure" mode="datetime" getRange={getDepartureRange} {...props} />
  );
}
