import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Scroll view props that keep the calculator's result above the keyboard; the system reveals only its field. */
export const useScrollToEndOnKeyboard = () => {
  const ref = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      ref.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  // On Android, the scroll view shrinks only after `keyboardDidShow`.
  const onLayout = () => {
    if (Keyboard.isVisible()) {
      ref.current?.scrollToEnd();
    }
  };

  return { ref, onLayout };
};
