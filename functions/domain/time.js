import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { MINUTE_MS } from './limits.js';

dayjs.extend(utc);

export const IST_ZONE = 'Asia/Kolkata';
const IST_OFFSET_MS = 330 * MINUTE_MS;

// IST has a fixed offset, so shifted UTC gives its wall clock whatever the host's time zone is.
const getIstWallClock = (epochMs) => dayjs.utc(epochMs + IST_OFFSET_MS);

export const formatIsoDate = (epochMs) => getIstWallClock(epochMs).format('YYYY-MM-DD');
export const formatDate = (epochMs) => getIstWallClock(epochMs).format('D MMM YYYY');
export const formatTime = (epochMs) => getIstWallClock(epochMs).format('h:mm a');
export const formatDateTime = (epochMs) => getIstWallClock(epochMs).format('ddd D MMM, h:mm a');
export const formatCountdown = (durationMs) => dayjs.utc(Math.max(0, durationMs)).format('m:ss');

/** Returns the epoch milliseconds of 00:00 IST on `isoDate` (YYYY-MM-DD). */
export const parseIsoDate = (isoDate) => dayjs.utc(isoDate).valueOf() - IST_OFFSET_MS;

/** Returns the weekday in IST, from 1 (Monday) to 7 (Sunday). */
export const getIsoWeekday = (epochMs) => getIstWallClock(epochMs).day() || 7;

export const getAgeYears = (isoDate, now) => getIstWallClock(now).diff(dayjs.utc(isoDate), 'year');
