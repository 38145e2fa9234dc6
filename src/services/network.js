import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null while the state is unknown.
  watchConnection: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
