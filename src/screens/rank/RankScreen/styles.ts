import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  glow: { top: -110, left: '-25%', right: '-25%', height: 560 },
});
