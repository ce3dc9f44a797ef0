import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Live } from '@/lib/api/live';
import { useOnline } from '@/lib/hooks/use-online';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<T> {
  query: Live<T>;
  /** Shown when the data is `null`, in place of the general message. */
  missing?: ReactElement;
  skeletonRows?: number;
  children(data: NonNullable<T>): ReactNode;
}

/** Shows a query's data, or why there is none: failed, offline, loading or missing. */
export function QueryState<T>({ query, missing, skeletonRows, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  function words(state: 'loadFailed' | 'nothingSaved' | 'missing'): {
    title: string;
    message: string;
  } {
    return { title: t(`common.${state}.title`), message: t(`common.${state}.message`) };
  }

  if (query.error) {
    const retry = { label: t('common.retry'), onPress: query.retry };
    return <EmptyState icon={CircleAlert} tone="red" {...words('loadFailed')} action={retry} />;
  }
  if (query.data === undefined) {
    return online ? (
      <Skeleton rows={skeletonRows} />
    ) : (
      <EmptyState icon={CloudOff} tone="grey" {...words('nothingSaved')} />
    );
  }
  if (query.data === null) {
    return missing ?? <EmptyState icon={SearchX} tone="grey" {...words('missing')} />;
  }
  return <>{children(query.data)}</>;
}
