import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checkTrip } from '../../functions/domain/area/index.js';
import { MINUTE_MS, SEARCH } from '../../functions/domain/limits.js';
import { Refusal } from '../../functions/domain/refusals.js';
import { useLazySearchRidesQuery } from '../store/api/rides';
import { searchChanged, searchEndsRefused, selectSearch } from '../store/slices/search';
import { useLastSearchSaver } from './useLastSearchSaver';
import { useNow } from './useNow';
import { useServices } from './useServices';

/**
 * The Find ride form. It stays on Home until the server has answered, so refusals mark its fields.
 */
export function useRideSearch({ onPlaceError }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const storedSearch = useSelector(selectSearch);
  const [searchRides, { isFetching, reset: releaseQuery }] = useLazySearchRidesQuery();
  const saveLastSearch = useLastSearchSaver();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [error, setError] = useState(null);

  // A restored search whose time has passed falls back to "now".
  const isTimeUpcoming = storedSearch.departAt > useNow(MINUTE_MS);
  const search = { ...storedSearch, departAt: isTimeUpcoming ? storedSearch.departAt : null };

  function changeSearch(changes) {
    // Android's time dialog ignores the picker's minimum.
    if (changes.departAt && changes.departAt < clock.now() - MINUTE_MS)
      return setError(new Refusal('time_in_past').details);
    setError(null);
    dispatch(searchChanged(changes));
  }

  async function submitSearch() {
    setHasSubmitted(true);
    setError(null);
    if (checkTrip(search).status !== 'inside') return onPlaceError();

    const request = {
      ...search,
      departAt: search.departAt ?? clock.now(),
      windowMinutes: SEARCH.windowMinutes,
    };
    const result = await searchRides(request);
    releaseQuery();
    if (result.error?.reason === 'out_of_area') {
      dispatch(searchEndsRefused(result.error.ends));
      return onPlaceError();
    }
    if (result.error) return setError(result.error);
    saveLastSearch(request);
    navigation.navigate('SearchResults', { search: request });
  }

  return { search, changeSearch, submitSearch, isSearching: isFetching, hasSubmitted, error };
}
