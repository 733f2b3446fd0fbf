import { StyleSheet, View } from 'react-native';
import type { Outcome } from '../../../modules/matches/types';
import { useTheme } from '../../../theme';

export const RECENT_MATCH_COUNT = 20;

/** Wins sit high and losses low, so that color is not the only cue. `outcomes` is newest first. */
export const OutcomeStrip = ({ outcomes }: { outcomes: Outcome[] }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.strip}>
      {Array.from({ length: RECENT_MATCH_COUNT }, (_, index) => {
        const outcome = outcomes[index];
        return (
          <View
            key={index}
            style={[
              styles.mark,
              styles[outcome ?? 'draw'],
              { backgroundColor: colors[outcome ?? 'track'] },
            ]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { height: 22, flexDirection: 'row', gap: 3 },
  mark: { flex: 1, height: 13, borderRadius: 4 },
  win: { alignSelf: 'flex-start' },
  loss: { alignSelf: 'flex-end' },
  draw: { alignSelf: 'center', height: 6 },
});
