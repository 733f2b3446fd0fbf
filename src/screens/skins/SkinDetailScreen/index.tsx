import { ResourceView } from '../../../components/ResourceView';
import { useSkinListing } from '../../../modules/skins/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { NotInCatalogue } from '../../shared/NotInCatalogue';
import { PushedScreen } from '../../shared/PushedScreen';
import { SkinPage } from './components/SkinPage';
import { SkinPageSkeleton } from './components/SkinPageSkeleton';

export const SkinDetailScreen = ({ route }: ScreenProps<'SkinDetail'>) => {
  const skin = useSkinListing(route.params.skinId);

  return skin.data ? (
    <SkinPage key={skin.data.id} skin={skin.data} />
  ) : (
    <PushedScreen>
      <ResourceView resource={skin} skeleton={<SkinPageSkeleton />}>
        {() => <NotInCatalogue />}
      </ResourceView>
    </PushedScreen>
  );
};
