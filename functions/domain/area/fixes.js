import { crossesBorder, locatePoint } from './index.js';

/** Returns the fix's area status, or 'imprecise' if its accuracy circle crosses the border. */
export function classifyFix(fix) {
  const { status } = locatePoint(fix);
  if (status === 'invalid') return status;
  return crossesBorder(fix, (fix.accuracyM ?? 0) / 1000) ? 'imprecise' : status;
}
