import escapeHtml from 'escape-html';
import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../domain/backend.js';
import { TRIP } from '../domain/limits.js';
import { formatVehicle } from '../domain/text.js';
import { formatDateTime } from '../domain/time.js';
import { buildMapLink } from '../domain/trips.js';
import { readSharedTrip } from '../services/tripLinks.js';

const REFRESH_SECONDS = 15;

// The URL holds the token, so it must not reach a cache, a search engine or a linked site.
const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

const EXPIRED_BODY =
  '<h1>This link is not active</h1><p>A trip link works only during the trip.</p>';

function renderPosition(position) {
  if (!position) return '<p>No position has been received yet.</p>';
  return `<p>Position last updated ${formatDateTime(position.at)} IST.</p>
<a href="${escapeHtml(buildMapLink(position))}">Show the position on a map</a>`;
}

const renderTrip = ({
  name,
  vehicle,
  plate,
  from,
  to,
  position,
}) => `<h1>${escapeHtml(name)} is on a trip</h1>
<p>${escapeHtml(`${from.label} to ${to.label}`)}</p>
<p><b>${escapeHtml(`${formatVehicle(vehicle)}, ${plate}`)}</b></p>
${renderPosition(position)}`;

const renderPage = (
  body,
) => `<!doctype html><html lang="en"><meta charset="utf-8"><title>Veldam trip</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif }
  main { max-width: 28rem; margin: auto; padding: 12px; overflow-wrap: anywhere }
  h1 { font-size: 24px }
  a { display: block; margin: 12px 0; padding: 14px; border-radius: 99px; background: #d4af37;
      color: #121418; font-weight: 700; text-align: center; text-decoration: none }
  a[href^="tel:"] { background: #c0392b; color: white }
</style>
<main><b>Veldam</b>${body}<a href="tel:${TRIP.emergencyNumber}">Emergency: call ${TRIP.emergencyNumber}</a></main>`;

export function createTripPage(context) {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const trip = await readSharedTrip(context, String(request.query.token));
    response.set(HEADERS);
    if (trip) response.set('Refresh', String(REFRESH_SECONDS)).send(renderPage(renderTrip(trip)));
    else response.status(404).send(renderPage(EXPIRED_BODY));
  });
}
