export interface Act {
  id: string;
  startsAt: number | null;
  endsAt: number | null;
  isActive: boolean;
}
