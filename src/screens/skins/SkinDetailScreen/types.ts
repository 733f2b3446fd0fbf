export interface PickerProps {
  lockedIds: readonly string[];
  selectedIndex: number;
  onSelect(index: number): void;
}
