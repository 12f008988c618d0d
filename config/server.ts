import Constants from 'expo-constants';

export const defaultServerAddress: string = Constants.expoConfig?.extra?.apiUrl ?? '';
