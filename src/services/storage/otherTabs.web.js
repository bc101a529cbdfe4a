// Browser tabs share one storage, so they take turns and hear of each other's writes.

// Another tab's write reaches this one a moment late, and the lock can outrun it.
const HANDOVER_MS = 100;

export async function exclusively(key, task) {
  const ran = await navigator.locks.request(
    key,
    { ifAvailable: true },
    async (lock) => lock && { result: await task() },
  );
  if (ran) return ran.result;
  return navigator.locks.request(key, async () => {
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    return task();
  });
}

export function watchOtherTabs(onWrite) {
  const listener = (event) => onWrite(event.key);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
