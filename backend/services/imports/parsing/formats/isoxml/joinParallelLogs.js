import { disjoint } from 'd3-array';

const listChannels = ({ loggedChannels }) =>
  loggedChannels.filter(Boolean).map(({ channel }) => channel);
const listDevices = (log) => listChannels(log).map(({ node }) => node.root);

/** The time and position of a log's first record. */
const getFirstPrefix = ({ entry, prefixByteCount }) => entry.bytes.subarray(0, prefixByteCount);

const isParallel = (log, other) =>
  log.recordCount > 0 &&
  log.recordCount === other.recordCount &&
  Buffer.compare(getFirstPrefix(log), getFirstPrefix(other)) === 0 &&
  disjoint(listChannels(log), listChannels(other)) &&
  !disjoint(listDevices(log), listDevices(other));

/**
 * A time log holds at most 255 channels, so a terminal divides a larger machine's among several
 * logs with the same records. Returns a task's scanned `logs` with such `parts` as one log.
 */
export function joinParallelLogs(logs) {
  const joinedLogs = [];
  for (const log of logs) {
    const last = joinedLogs.at(-1);
    if (last && isParallel(last, log)) {
      last.parts.push(log);
      last.loggedChannels = [...last.loggedChannels, ...log.loggedChannels];
    } else joinedLogs.push({ ...log, parts: [log] });
  }
  return joinedLogs;
}
