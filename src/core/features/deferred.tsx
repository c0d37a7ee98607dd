import {lazy, Suspense, useState, type ComponentType} from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code stays out of the portal's first download. Once `loadDeferred` has fetched
 * it, it renders without suspending, which `lazy` alone would do one time regardless.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchComponent = async () => ({default: (loaded ??= await load())});
  const Lazy = lazy(fetchComponent);
  loaders.push(fetchComponent);

  return function Deferred(props: Props) {
    const [Component] = useState<ComponentType<Props>>(() => loaded ?? Lazy);
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

export async function loadDeferred(): Promise<void> {
  for (const load of loaders) {
    await load();
  }
}
