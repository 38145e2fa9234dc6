import { shallowEqual } from 'react-redux';
import { useUpdateProfileMutation } from '../store/api/account';
import { useProfile } from './useSession';

const omitLabel = ({ lat, lng }) => ({ lat, lng });

/**
 * Returns a function that stores a search's ends for follower alerts. An unchanged search costs no
 * write.
 */
export function useLastSearchSaver() {
  const { lastSearch: previous } = useProfile();
  const [updateProfile] = useUpdateProfileMutation();

  return function saveLastSearch({ from, to, genderPref }) {
    const lastSearch = { from: omitLabel(from), to: omitLabel(to), genderPref };
    const isUnchanged = Object.entries(lastSearch).every(([key, value]) =>
      shallowEqual(value, previous?.[key]),
    );
    if (!isUnchanged) updateProfile({ lastSearch });
  };
}
