import { useDispatch, useSelector } from 'react-redux';
import { useGetProfileQuery } from '../store/api/account';
import { selectIsOnline, toastChanged } from '../store/slices/device';

/** The navigator mounts signed-in screens only after the profile has loaded. */
export const useProfile = () => useGetProfileQuery().data;

export const useIsOnline = () => useSelector(selectIsOnline);

export function useToast() {
  const dispatch = useDispatch();
  return (message) => dispatch(toastChanged(message));
}
