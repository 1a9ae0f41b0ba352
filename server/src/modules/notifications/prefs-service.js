import { runInTransaction } from '../../lib/database.js';
import { setSessionPushToken } from '../auth/repository.js';
import { getPrefs, updatePrefs } from './prefs-repository.js';

/** Stores `changes` and returns the preferences. A pushToken is also stored in its session. */
export function savePrefs({ pool }, { userId, sessionId, changes }) {
  return runInTransaction(pool, async client => {
    await updatePrefs(client, userId, changes);
    if (changes.pushToken !== undefined) {
      await setSessionPushToken(client, sessionId, changes.pushToken);
    }
    return getPrefs(client, userId);
  });
}
