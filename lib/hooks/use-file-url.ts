import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { type FileVariant, parseStoragePath } from '@/domain/files/attachment';
import type { Live } from '@/lib/api/live';
import type { ShownFile } from '@/lib/media/shown-file';

export interface FileUrl extends Live<string> {
  downloading: boolean;
}

/** A URL on this device that shows the file. */
export function useFileUrl(file: ShownFile, variant: FileVariant): FileUrl {
  const { mediaStoreFor } = useServices();
  const storagePath = 'storagePath' in file ? file.storagePath : '';
  const address = parseStoragePath(storagePath);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['file', storagePath, variant],
    queryFn: address ? () => mediaStoreFor(address.orgId).getUrl(storagePath, variant) : skipToken,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  });
  return {
    data: 'storagePath' in file ? data : file.uri,
    error,
    downloading: isFetching,
    retry: () => void refetch(),
    // A stored file never changes.
    isCurrent: true,
    updatedAt: null,
  };
}
