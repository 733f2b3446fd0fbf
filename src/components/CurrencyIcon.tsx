import Atom from 'lucide-react-native/icons/atom';
import Coins from 'lucide-react-native/icons/coins';
import Hexagon from 'lucide-react-native/icons/hexagon';
import type { Currency } from '../config/currencies';
import type { ColorToken } from '../theme';
import { Icon, type IconComponent } from './Icon';

const currencyIcons: Record<Currency, IconComponent> = {
  points: Coins,
  radianite: Atom,
  credits: Hexagon,
};

interface CurrencyIconProps {
  currency: Currency;
  size?: number;
  color?: ColorToken;
}

export const CurrencyIcon = ({ currency, ...props }: CurrencyIconProps) => (
  <Icon icon={currencyIcons[currency]} {...props} />
);
