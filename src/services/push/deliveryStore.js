import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'nearkind.push.delivery';

/**
 * Persists `{ userId, lastId, reminderTimes, pushToken }`, which the stream and
 * the background task share so that neither repeats the other's alert.
 */
export const createDeliveryStore = tokenStore => {
  let lastOperation = Promise.resolve();

  const runExclusively = operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  const readState = async userId => {
    const state = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
    return state?.userId === userId ? state : { userId, reminderTimes: {} };
  };

  /**
   * Merges the result of `getChanges(state)` and returns the new state. Returns
   * null without calling it when `userId` has signed out.
   */
  const updateState = (userId, getChanges) =>
    runExclusively(async () => {
      const credentials = await tokenStore.readCredentials();
      if (credentials?.userId !== userId) {
        return null;
      }
      const state = await readState(userId);
      const nextState = { ...state, ...(await getChanges(state)) };
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
      return nextState;
    });

  const clearState = () =>
    runExclusively(() => AsyncStorage.removeItem(STORAGE_KEY));

  return { readState, updateState, clearState };
};
