import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * A `value` from outside the sheet crosses the portal one render late, and the stale value would
 * overwrite fast typing. The input therefore shows its latest text until `value` has caught up.
 */
export const SheetTextInput = ({
  value,
  onChangeText,
  ...props
}: TextInputProps) => {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const pendingIndex = pendingTexts.findIndex(text => text === value);
    setPendingTexts(
      pendingIndex < 0 ? [] : pendingTexts.slice(pendingIndex + 1),
    );
    setPreviousValue(value);
  }

  const handleChangeText = (text: string) => {
    setPendingTexts(texts => [...texts, text]);
    onChangeText?.(text);
  };

  return (
    <BottomSheetTextInput
      {...props}
      value={pendingTexts.at(-1) ?? value}
      onChangeText={handleChangeText}
    />
  );
};
