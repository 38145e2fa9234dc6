import CheapRuler from 'cheap-ruler';
import { doc, getDoc } from 'firebase/firestore';
import { toPoint, toPosition } from '../../functions/domain/geo.js';
import { decodePolyline } from '../../functions/domain/routes.js';

const FIX_INTERVAL_MS = 1000;
const KM_PER_FIX = 0.03;

/** Takes the place of src/services/locationUpdates.js: emits fixes along the ride's route. */
export function createSimulatedDrive(db) {
  let handleFix;
  let timer;
  return {
    setHandler(handler) {
      handleFix = handler;
    },
    async start(rideId) {
      const route = decodePolyline((await getDoc(doc(db, 'rides', rideId))).get('polyline'));
      const ruler = new CheapRuler(route[0].lat);
      let travelledKm = 0;
      clearInterval(timer);
      timer = setInterval(() => {
        handleFix(toPoint(ruler.along(route.map(toPosition), travelledKm)));
        travelledKm += KM_PER_FIX;
      }, FIX_INTERVAL_MS);
    },
    stop: async () => clearInterval(timer),
  };
}
