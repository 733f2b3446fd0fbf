import {
  Appearance,
  type ColorSchemeName,
  Linking,
  TextInput,
} from 'react-native';

// react-native-web lacks this method.
Object.assign(Appearance, {
  setColorScheme: (colorScheme: ColorSchemeName) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? '' : colorScheme;
  },
});

// A browser has no system settings; this acts as the player granting the notification permission.
Object.assign(Linking, {
  openSettings: async () => localStorage.removeItem('notificationPermission'),
});

// The bottom sheet calls this method on blur; react-native-web has only its deprecated name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser scrolls an `overflow: hidden` view to reveal a focused input, which displaces a sheet
// that is still sliding in. A phone never does.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (!(target instanceof Element)) {
      return;
    }
    const { overflowX, overflowY } = getComputedStyle(target);
    if (overflowX === 'hidden' && target.scrollLeft !== 0) {
      target.scrollLeft = 0;
    }
    if (overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
