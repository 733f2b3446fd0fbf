import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  /** Does not close the sheet: the owner closes it when the action has succeeded. */
  onConfirm(): void;
  onClose(): void;
}

export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  isLoading,
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={variant}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="glass"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="text2">{message}</Text>
    </Sheet>
  );
};
