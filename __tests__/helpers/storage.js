import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

/** Returns every stored key and value as one string. */
export const readStorage = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

export const waitUntilStored = (...texts) =>
  waitFor(async () => {
    const storage = await readStorage();
    texts.forEach(text => expect(storage).toContain(text));
  });

/** Advances the clock past the throttle interval of the cache persister. */
export const flushCacheWrites = () =>
  act(() => jest.advanceTimersByTimeAsync(3000));
