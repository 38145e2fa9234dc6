import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { TRIP } from '../../functions/domain/limits.js';
import { toFix } from './location';

const TASK_NAME = 'trip-location';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: TRIP.pingIntervalMs,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS would otherwise pause updates in stationary traffic and not resume them.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, the "while in use" permission is enough.
  foregroundService: {
    notificationTitle: 'Veldam trip in progress',
    notificationBody: 'Your riders can see your position until you end the trip.',
  },
};

export const locationUpdates = {
  /**
   * Must be called while the bundle loads: the system can launch the task with no screen mounted.
   */
  setHandler(handleFix) {
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      const latestLocation = error ? null : data.locations.at(-1);
      // A cached or deferred fix would be shown to riders as the current position.
      if (latestLocation && Date.now() - latestLocation.timestamp < TRIP.stalePingAgeMs)
        await handleFix(toFix(latestLocation));
    });
  },
  start: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),
  async stop() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
