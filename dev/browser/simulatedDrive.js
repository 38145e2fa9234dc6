import CheapRuler from 'cheap-ruler';
import { doc, getDoc } from 'firebase/firestore';
import { toPoint, toPosition } from '../../functions/domain/geo.js';
import { decodePolyline } from '../../functions/domain/routes.js';

const FIX_INTERVAL_MS = 1000;
const KM_PER_FIX = 0.03;

/** Takes the place of src/services/locationUpdates.js: emits fixes along the ride's route. */
export function createSimulatedDrive({ auth, db }) {
  let handleFix;
  let timer;
  return {
    setHandler(handler) {
      handleFix = handler;
    },
    async start() {
      const pilot = await getDoc(doc(db, 'users', auth.currentUser.uid));
      const route = decodePolyline(pilot.get('activeTrip.polyline'));
      const ruler = new CheapRuler(route[0].lat);
      let travelledKm = 0;
      timer ??= setInterval(() => {
        handleFix(toPoint(ruler.along(route.map(toPosition), travelledKm)));
        travelledKm += KM_PER_FIX;
      }, FIX_INTERVAL_MS);
    },
    async stop() {
      clearInterval(timer);
      timer = null;
    },
  };
}
