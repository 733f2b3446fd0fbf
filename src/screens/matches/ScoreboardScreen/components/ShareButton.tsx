import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/Sheet';
import type { ArchiveEntry } from '../../../../modules/matches/types';
import { SharePreview } from './SharePreview';

export const ShareButton = (entry: ArchiveEntry) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="glass"
        isCompact
        icon={Share}
        label={t('matches.share.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('matches.share.title')}
        onClose={() => setIsOpen(false)}
      >
        <SharePreview {...entry} />
      </Sheet>
    </>
  );
};
