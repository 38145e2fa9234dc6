import { REMEMBER_REHYDRATED } from 'redux-remember';
import { registerForPush } from '../services/notifier';
import { baseApi } from './api/baseApi';
import { connectionChanged, sessionRestored } from './slices/device';
import { selectUserId, userChanged } from './slices/session';

// Runs after rehydration, which replaces any state that was set before it.
function watchSession(_action, { dispatch, getState, extra: services }) {
  services.network.watchConnection((isOnline) => dispatch(connectionChanged(isOnline)));
  services.auth.watchUserId((userId) => {
    if (userId !== selectUserId(getState())) {
      dispatch(userChanged(userId));
      dispatch(baseApi.util.resetApiState());
      services.tripTracker.stopTracking();
    }
    dispatch(sessionRestored());
    registerForPush(services.notifier, userId);
    if (userId) services.sosQueue.flushEvents(userId);
  });
}

function refetchFailedQueries({ payload: isOnline }, { dispatch, getState }) {
  if (!isOnline) return;
  for (const { endpointName, originalArgs, error } of Object.values(getState().api.queries)) {
    if (error?.reason !== 'no_network') continue;
    dispatch(
      baseApi.endpoints[endpointName].initiate(originalArgs, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
  }
}

export const SESSION_LISTENERS = [
  { type: REMEMBER_REHYDRATED, effect: watchSession },
  { actionCreator: connectionChanged, effect: refetchFailedQueries },
];
