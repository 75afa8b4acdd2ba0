import type { ReactNode } from "react";
import { ErrorState } from "./empty-state";
import { SkeletonList } from "./skeleton";

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any, so a failed refresh keeps the rows. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
