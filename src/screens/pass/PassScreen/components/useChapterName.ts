import { useTranslation } from 'react-i18next';
import type { Chapter } from '../../../../modules/pass/types';

export const useChapterName = ({ isEpilogue, number }: Chapter) => {
  const { t } = useTranslation();
  return isEpilogue ? t('pass.epilogue') : t('pass.chapter', { number });
};
