import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';

import {type ErrorCode, getErrorCode} from '@api/errors';

import {useAppStore} from './useAppStore';

const QUERY_KEY = ['manifest'];
const STALE_TIME_MS = 15 * 60_000;

export interface ManifestCheck {
  /** `current` only if the latest request succeeded. */
  status: 'checking' | 'current' | 'failed';
  errorCode: ErrorCode;
  /** The time of the cached manifest; undefined if there is none. */
  fetchedAt: string | undefined;
  restart: () => void;
  cancel: () => void;
}

/** Fetches the manifest if it is stale. The releases are read from the store. */
export function useManifest(): ManifestCheck {
  const queryClient = useQueryClient();
  const refreshManifest = useAppStore(state => state.refreshManifest);
  const fetchedAt = useAppStore(state => state.manifests.latest?.fetchedAt);
  const {isFetching, isSuccess, error, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({signal}) => refreshManifest(signal),
    staleTime: STALE_TIME_MS,
    // Drawer screens stay mounted, so a return to one counts as a mount.
    enabled: useIsFocused(),
  });
  const settledStatus = isSuccess ? 'current' : 'failed';

  return {
    status: isFetching ? 'checking' : settledStatus,
    errorCode: error ? getErrorCode(error) : 'cancelled',
    fetchedAt,
    restart: refetch,
    cancel: () => queryClient.cancelQueries({queryKey: QUERY_KEY}),
  };
}
