/**
 * Runs a check and the work that depends on it side by side, so that their first reads share one
 * request. A failed check comes before anything that the work throws.
 */
export async function provided<Result>(
  check: Promise<unknown>,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const working = (async () => work())();
  await Promise.allSettled([check, working]);
  await check;
  return working;
}
