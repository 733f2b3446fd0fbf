import { Module } from '@nestjs/common';
import { AuthController } from './auth/auth.controller';
import {
  EntitlementsTokenController,
  RegionController,
} from './auth/session.controller';
import { CatalogueController } from './catalogue/catalogue.controller';
import { ControlController } from './control/control.controller';
import { LoadoutController } from './loadout/loadout.controller';
import { ClipController, PictureController } from './media/media.controller';
import { RelayController } from './relay/relay.controller';
import { StandInState } from './state/StandInState';
import { StoreController } from './store/store.controller';

@Module({
  providers: [StandInState],
  controllers: [
    RelayController,
    ControlController,
    AuthController,
    EntitlementsTokenController,
    RegionController,
    CatalogueController,
    PictureController,
    ClipController,
    StoreController,
    LoadoutController,
  ],
})
export class AppModule {}
