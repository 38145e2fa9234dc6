import Constants from 'expo-constants';

export const getFirebaseOptions = () => Constants.expoConfig.extra.firebase;
