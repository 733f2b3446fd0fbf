import type { ReactNode } from 'react';
import { View } from 'react-native';
import { headerStyles } from './headerStyles';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
  /** Shrinks the title to make room for more actions. */
  isCompact?: boolean;
}

/** The header of a tab. */
export const Header = ({ title, actions, isCompact }: HeaderProps) => {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={headerStyles.header}>
      <Text
        role="heading"
        aria-level={1}
        variant={isCompact || isNarrow ? 'h2' : 'h1'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={headerStyles.title}
      >
        {title}
      </Text>
      <View style={headerStyles.actions}>{actions}</View>
    </View>
  );
};
