import { PushedScreen } from '../../shared/PushedScreen';

export const SettingsScreen = () => <PushedScreen title="Settings" />;
