// More than the edits that one queue item can hold, which is one per key.
const MAX_EDIT_ID_COUNT = 30;

function parseEditLog(json) {
  try {
    const log = JSON.parse(json);
    return Array.isArray(log.editIds) ? log : null;
  } catch {
    return null;
  }
}

/**
 * When each key of `record` was last edited. `documentTime` is the time of the last write that
 * kept no log, such as the creation; it stands for every key that is not in `keyTimes`.
 *
 * @returns {{ documentTime: number, keyTimes: Object<string, number>, editIds: string[] }}
 */
export function readEditLog({ editLog, updatedAt }) {
  const log = editLog ? parseEditLog(editLog) : null;
  const editIds = log?.editIds ?? [];
  if (log?.updatedAt !== updatedAt) return { documentTime: updatedAt, keyTimes: {}, editIds };

  // The rules cannot parse JSON, and a time in the future would block every later edit.
  const clampTime = (timeMs) => (timeMs < updatedAt ? timeMs : updatedAt);
  const keyTimes = Object.entries({ ...log.keyTimes }).map(([key, time]) => [key, clampTime(time)]);
  return {
    documentTime: clampTime(log.documentTime),
    keyTimes: Object.fromEntries(keyTimes),
    editIds,
  };
}

/** The `editLog` of the version with `updatedAt`. It is a string so that the rules can bound it. */
export function formatEditLog({ documentTime, keyTimes, editIds }, updatedAt) {
  const recentIds = editIds.filter(Boolean).slice(-MAX_EDIT_ID_COUNT);
  return JSON.stringify({ updatedAt, documentTime, keyTimes, editIds: recentIds });
}
