import { PushedScreen } from '../../shared/PushedScreen';

export const AllSkinsScreen = () => <PushedScreen title="AllSkins" />;
