const forbiddenSources = [
  {pattern: /^(dev|test)\//, what: 'code from dev/ or test/'},
  {
    pattern:
      /node_modules\/(@[^/]+\/)?[^/]*(analytics|crashlytics|sentry|admob|mobile-ads|fbsdk|mixpanel|amplitude)|node_modules\/(@sentry|@segment|@firebase\/performance)/,
    what: 'analytics or advertising code',
  },
];

/** Stops a release build that holds anything meant for development, or anything that tracks. */
export function requireShippable(bundle: string, sources: readonly string[], code: string): void {
  const relative = sources.map(source => source.replace(`${process.cwd()}/`, ''));
  if (!relative.some(source => source.startsWith('domain/'))) {
    throw new Error(`The sources of ${bundle} could not be listed`);
  }
  for (const {pattern, what} of forbiddenSources) {
    const found = relative.find(source => pattern.test(source));
    if (found) {
      throw new Error(`${bundle} holds ${what}: ${found}`);
    }
  }
  if (/@hilanda\.test/.test(code)) {
    throw new Error(`${bundle} holds a test login`);
  }
}
