import { PushedScreen } from '../../shared/PushedScreen';

export const EsportsScreen = () => <PushedScreen title="Esports" />;
