import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Metro resolves the React Native build, which exports this. The type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: AsyncStorage): Persistence;
}

/** Keeps the Firebase session in an AsyncStorage database of its own. */
export function createNativePersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('sandook-auth'));
}
