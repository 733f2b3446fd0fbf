import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ResourceView } from '../../../components/ResourceView';
import { useCollection } from '../../../modules/collection/hooks';
import { SearchBar } from '../../shared/itemGrid/SearchBar';
import { PushedScreen } from '../../shared/PushedScreen';
import { CollectionGrid } from './components/CollectionGrid';
import { CollectionSkeleton } from './components/CollectionSkeleton';

export const CollectionScreen = () => {
  const { t } = useTranslation();
  const resource = useCollection();
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  return (
    <PushedScreen
      title={t('collection.title')}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'collection.closeSearch' : 'common.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
    >
      {isSearching && (
        <SearchBar
          autoFocus
          label={t('collection.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ResourceView resource={resource} skeleton={<CollectionSkeleton />}>
        {collection => (
          <CollectionGrid
            collection={collection}
            query={query}
            onCloseSearch={() => setQuery(null)}
            onRefresh={resource.reload}
          />
        )}
      </ResourceView>
    </PushedScreen>
  );
};
