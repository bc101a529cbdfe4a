// Analytics that never leave the device: a bounded log in memory.
const LOG_LIMIT = 200;

export function createMemoryAnalytics() {
  const log = [];
  return {
    log,
    send(event) {
      log.push(event);
      if (log.length > LOG_LIMIT) log.shift();
    },
  };
}
