import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/format';

/** Returns a function that formats earned points as `+100 pts`, and unknown ones as null. */
export const useFormatPoints = () => {
  const { t } = useTranslation();
  const { formatSigned } = useFormatter();

  return (points: number | null) =>
    points === null
      ? null
      : t('compete.premier.earnedPoints', { points: formatSigned(points) });
};
