import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../../components/ChipRow';
import { useFormatter } from '../../../../i18n/format';
import type { CollectionKind } from '../../../../modules/collection/types';

interface CategoryChipsProps {
  countsByKind: Record<CollectionKind, number>;
  value: CollectionKind;
  onChange(kind: CollectionKind): void;
}

const KINDS = ['skin', 'charm', 'card', 'spray', 'title'] as const;

export const CategoryChips = ({
  countsByKind,
  ...choiceProps
}: CategoryChipsProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <ChipRow
      {...choiceProps}
      label={t('collection.category')}
      options={KINDS.map(kind => ({
        value: kind,
        label: t(`collection.categories.${kind}`, {
          total: formatNumber(countsByKind[kind]),
        }),
      }))}
    />
  );
};
