import { area } from '@turf/area';
import { buffer } from '@turf/buffer';
import CheapRuler from 'cheap-ruler';
import { Delaunay } from 'd3-delaunay';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { difference, intersection, union } from 'polyclip-ts';
import { merge } from 'topojson-client';
import { topology } from 'topojson-server';
import { createStateLocator } from '../../functions/domain/area/stateLocator.js';
import { createMultiPolygon, listPolygons } from './buildOutline.js';

const BOUNDS = { west: 76.3, south: 12.2, east: 85.3, north: 20.4 };
const NEIGHBOUR_COUNT = 10;
const MIN_AGREEING_NEIGHBOURS = 2;
const GRID_SPACING_KM = 3;
const COAST_DILATION_KM = 13;
const COAST_EROSION_KM = 10;
const YANAM_OFFSET_KM = { east: 1.2, north: 0.8 };

const ruler = new CheapRuler((BOUNDS.south + BOUNDS.north) / 2);
const [LNG_PER_KM, LAT_PER_KM] = ruler.offset([0, 0], 1, 1);

function indexPoints(points) {
  const index = new KDBush(points.length);
  for (const { lng, lat } of points) index.add(lng, lat);
  return index.finish();
}

function dropOutliers(settlements) {
  const index = indexPoints(settlements);
  return settlements.filter(({ lng, lat, state }) => {
    const neighbourIds = around(index, lng, lat, NEIGHBOUR_COUNT + 1).slice(1);
    return (
      neighbourIds.filter((id) => settlements[id].state === state).length >= MIN_AGREEING_NEIGHBOURS
    );
  });
}

/** Returns grid points, labelled by Natural Earth, wherever the survey has no point nearby. */
function fillUnsurveyedLand(surveyedPoints, naturalEarth) {
  const index = indexPoints(surveyedPoints);
  const findState = createStateLocator(naturalEarth.filter(({ code }) => code !== 'PY'));
  const gridPoints = [];
  for (let lat = BOUNDS.south; lat < BOUNDS.north; lat += GRID_SPACING_KM * LAT_PER_KM) {
    for (let lng = BOUNDS.west; lng < BOUNDS.east; lng += GRID_SPACING_KM * LNG_PER_KM) {
      const state = findState(lat, lng);
      if (state && around(index, lng, lat, 1, GRID_SPACING_KM).length === 0)
        gridPoints.push({ lat, lng, state });
    }
  }
  return gridPoints;
}

/** Returns each point's Voronoi polygon, computed in kilometres, with the point's `state`. */
function computeVoronoiCells(points) {
  const projectPoint = ({ lng, lat }) => [lng / LNG_PER_KM, lat / LAT_PER_KM];
  const voronoi = Delaunay.from(points.map(projectPoint)).voronoi([
    ...projectPoint({ lng: BOUNDS.west, lat: BOUNDS.south }),
    ...projectPoint({ lng: BOUNDS.east, lat: BOUNDS.north }),
  ]);
  // Rounding makes the nearly coincident vertices of the regular grid identical.
  const unprojectVertex = ([x, y]) =>
    [x * LNG_PER_KM, y * LAT_PER_KM].map((value) => Number(value.toFixed(7)));
  return Array.from(voronoi.cellPolygons(), (ring) => ({
    type: 'Polygon',
    coordinates: [ring.map(unprojectVertex)],
    state: points[ring.index].state,
  }));
}

/** Merges the cells and returns the largest part, without its holes. */
function mergeMainBody(cells) {
  const cellTopology = topology({ cells: { type: 'GeometryCollection', geometries: cells } });
  const parts = merge(cellTopology, cellTopology.objects.cells.geometries).coordinates.map(
    ([outerRing]) => [outerRing],
  );
  const measureArea = (coordinates) => area({ type: 'Polygon', coordinates });
  return parts.sort((first, second) => measureArea(second) - measureArea(first))[0];
}

/** Dilating more than eroding closes Pulicat lake and the deltas, and keeps 3 km of sea. */
function computeCoastalLand(naturalEarth) {
  const land = createMultiPolygon(
    union(...naturalEarth.map(({ geometry }) => geometry.coordinates)),
  );
  return listPolygons(buffer(buffer(land, COAST_DILATION_KM), -COAST_EROSION_KM).geometry);
}

/**
 * Natural Earth draws Yanam, Puducherry's only part north of 16°, south-west of its true position.
 */
function computeYanam(naturalEarth) {
  const puducherry = naturalEarth.find(({ code }) => code === 'PY');
  const [ring] = puducherry.geometry.coordinates.find(([[[, lat]]]) => lat > 16);
  return [
    ring.map((position) => ruler.offset(position, YANAM_OFFSET_KM.east, YANAM_OFFSET_KM.north)),
  ];
}

/** Returns AP and TG as features whose borders pass midway between differently labelled points. */
export function computeStates({ settlements, towns, naturalEarth }) {
  const surveyedPoints = [...dropOutliers(settlements), ...towns];
  const points = [...surveyedPoints, ...fillUnsurveyedLand(surveyedPoints, naturalEarth)];
  const cells = computeVoronoiCells(points);
  const land = computeCoastalLand(naturalEarth);
  const yanam = computeYanam(naturalEarth);

  return ['AP', 'TG'].map((code) => {
    const body = mergeMainBody(cells.filter(({ state }) => state === code));
    return {
      type: 'Feature',
      properties: { code },
      geometry: createMultiPolygon(difference(intersection(body, land), yanam)),
    };
  });
}
