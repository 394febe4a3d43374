const REQUEST_PATHS = [
  '/stops/nmbs:S8813003/departures',
  '/vehicles?bbox=4.3,50.8,4.4,50.9',
  '/plan?from=nmbs:S8892007&to=nmbs:S8811916',
  '/places?q=gent',
  '/map/tiles/6/32/21.pbf',
];
const MAX_REQUEST_COUNT = 200_000;

async function findFailure(url: string) {
  try {
    const response = await fetch(url);
    const body = await response.text();
    return response.ok ? undefined : `${url}: ${response.status} ${body}`;
  } catch (error) {
    return `${url}: ${error.cause ?? error}`;
  }
}

/** Repeats each kind of request on its own connection until `runAction` resolves. */
export async function sendRequestsDuring(origin: string, runAction: () => Promise<unknown>) {
  const result: { requestCount: number; failures: string[] } = { requestCount: 0, failures: [] };
  let isRunning = true;
  const loops = REQUEST_PATHS.map(async (path) => {
    while (isRunning && result.requestCount++ < MAX_REQUEST_COUNT) {
      const failure = await findFailure(origin + path);
      if (failure) result.failures.push(failure);
    }
  });
  await runAction().finally(() => (isRunning = false));
  await Promise.all(loops);
  return result;
}
