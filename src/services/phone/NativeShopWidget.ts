import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  writeRecord(json: string): Promise<void>;
}

export const NativeShopWidget =
  TurboModuleRegistry.getEnforcing<Spec>('ShopWidget');
