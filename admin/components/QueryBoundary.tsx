import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Keeps `children` mounted when a refetch fails, so form state is not lost. */
export function QueryBoundary<Data>({
  query: { data, error, isFetching, refetch },
  children,
}: QueryBoundaryProps<Data>) {
  const retry = (
    <Button busy={isFetching} onClick={() => refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      {error && (
        <Notice tone="danger" actions={retry}>
          {error.message}
        </Notice>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <div className="loading" role="status">
          Loading…
        </div>
      )}
    </>
  );
}
