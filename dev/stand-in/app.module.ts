import { Module } from '@nestjs/common';
import { AuthController } from './auth/auth.controller';
import {
  EntitlementsTokenController,
  RegionController,
} from './auth/session.controller';
import { CatalogueController } from './catalogue/catalogue.controller';
import { ControlController } from './control/control.controller';
import { EsportsController } from './esports/esports.controller';
import { LoadoutController } from './loadout/loadout.controller';
import { LobbyController } from './lobby/lobby.controller';
import { MatchesController } from './matches/matches.controller';
import { ClipController, PictureController } from './media/media.controller';
import { PremierController } from './premier/premier.controller';
import { ContentController } from './progress/content.controller';
import { ProgressController } from './progress/progress.controller';
import { RankController } from './rank/rank.controller';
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
    ContentController,
    ProgressController,
    MatchesController,
    RankController,
    LobbyController,
    PremierController,
    EsportsController,
  ],
})
export class AppModule {}
