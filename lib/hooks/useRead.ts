import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSignal } from '@/store/signal';

import { useAccount } from './useAccount';
import type { Resource } from '../api/resources';
import type { ReadState } from '../offline/reads';

const PAGE_LENGTH = 30;
const MAX_LIST_LENGTH = 1000;

export interface Read<Data> extends ReadState<Data> {
  refresh: () => Promise<void>;
}

/** What the device has at once; then refreshed on focus, and whenever it goes stale while on screen. */
export function useRead<Data>(resource: Resource<Data>): Read<Data> {
  const { reads } = useAccount();
  const { path } = resource;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a resource is made afresh on each render, and its path decides the rest
  useFocusEffect(useCallback(() => reads.watch(resource), [reads, path]));
  return { ...useSignal(reads.signal(resource)), refresh: () => reads.refresh(path) };
}

export interface PagedRead<Data> extends Read<Data> {
  /** Undefined once there is no more to show. */
  showMore?: () => void;
}

/** A list that grows by asking for a longer one, so it is always one read, cached and refreshed whole. */
export function usePagedRead<Data extends { more: boolean }>(
  resourceFor: (limit: number) => Resource<Data>,
): PagedRead<Data> {
  const { reads } = useAccount();
  const first = resourceFor(PAGE_LENGTH).path;
  const [grown, setGrown] = useState({ first, limit: PAGE_LENGTH });
  const limit = grown.first === first ? grown.limit : PAGE_LENGTH;
  const read = useRead(resourceFor(limit));

  function showMore(): void {
    const longer = Math.min(MAX_LIST_LENGTH, limit * 2);
    if (!reads.signal(resourceFor(longer)).get().data) reads.seed(resourceFor(longer), read.data);
    setGrown({ first, limit: longer });
  }
  return { ...read, showMore: read.data?.more && limit < MAX_LIST_LENGTH ? showMore : undefined };
}

export const firstPage = <Data>(resourceFor: (limit: number) => Resource<Data>): Resource<Data> =>
  resourceFor(PAGE_LENGTH);
