import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_SEARCH_TEXT_LENGTH } from '../../api/hooks/usePlaceSearch';
import { isConnectionFailure, type QueryStatus } from '../../api/queryState';
import { StateView } from '../../ui';
import { SearchSkeleton } from './SearchSkeleton';

interface EmptySearchProps {
  text: string;
  status: QueryStatus;
  hasResponse: boolean;
  onClear: () => void;
}

export function EmptySearch({ text, status, hasResponse, onClear }: EmptySearchProps): ReactElement {
  const { t } = useTranslation();
  if (text.trim().length < MIN_SEARCH_TEXT_LENGTH) {
    return <StateView icon={Search} title={t('search.start.title')} message={t('search.start.message')} />;
  }
  if (!hasResponse) return <SearchSkeleton />;
  return (
    <StateView
      icon={SearchX}
      title={t('search.noMatch.title')}
      message={t(isConnectionFailure(status) ? 'search.noMatch.cacheMessage' : 'search.noMatch.message')}
      action={{ label: t('search.noMatch.action'), onPress: onClear }}
    />
  );
}
