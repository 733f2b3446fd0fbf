import { useContext, type ReactNode } from 'react';
import type { Resource } from '../hooks/types';
import { FailureCard } from './FailureCard';
import { IsInScrollViewContext } from './layoutContexts';
import { ResourceNotice } from './ResourceNotice';
import { ScrollContent } from './ScrollContent';
import { SkeletonGroup } from './SkeletonGroup';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactNode;
  /** Shown instead of the content when `isEmpty` returns true. */
  empty?: ReactNode;
  /** By default, null and an empty array are empty. */
  isEmpty?(data: Data): boolean;
  /** For a section of a screen that already shows the offline bar. */
  hidesNotice?: boolean;
  children(data: Data): ReactNode;
}

const isNullOrEmptyArray = (data: unknown) =>
  data === null || (Array.isArray(data) && data.length === 0);

/** Shows a resource as its skeleton, its content, its empty state or a retry card. */
export const ResourceView = <Data,>({
  resource,
  skeleton,
  empty,
  isEmpty = isNullOrEmptyArray,
  hidesNotice,
  children,
}: ResourceViewProps<Data>) => {
  const { data, failure, reload } = resource;
  const isInScrollView = useContext(IsInScrollViewContext);

  // A state that replaces a list needs the margins and the scrolling that the list provides.
  const wrapState = (state: ReactNode) =>
    isInScrollView ? (
      state
    ) : (
      <ScrollContent onRefresh={reload}>{state}</ScrollContent>
    );

  if (data === undefined) {
    return wrapState(
      failure ? (
        <FailureCard error={failure} onRetry={reload} />
      ) : (
        <SkeletonGroup>{skeleton}</SkeletonGroup>
      ),
    );
  }
  return (
    <>
      {!hidesNotice && <ResourceNotice resource={resource} />}
      {empty !== undefined && isEmpty(data) ? wrapState(empty) : children(data)}
    </>
  );
};
