/** An empty `gameName` means that the publisher hides the name. */
export interface PlayerName {
  puuid: string;
  gameName: string;
  tag: string;
}
