export type Gun = {
  ID: string;
  SkinID: string;
  SkinLevelID: string;
  ChromaID: string;
  CharmInstanceID?: string;
  CharmID?: string;
  CharmLevelID?: string;
  Attachments: unknown[];
};

export type Loadout = {
  Subject: string;
  Version: number;
  Guns: Gun[];
  ActiveExpressions: { TypeID: string; AssetID: string }[];
  DynamicOptions: object;
  Identity: {
    PlayerCardID: string;
    PlayerTitleID: string;
    AccountLevel: number;
    PreferredLevelBorderID: string;
    HideAccountLevel: boolean;
  };
  Incognito: boolean;
};

export type LoadoutWrite = {
  puuid: string;
  /** The request body, as sent. */
  loadout: Loadout;
  previousLoadout: Loadout;
  /** Null if the write was accepted. */
  refusalReason: string | null;
};
