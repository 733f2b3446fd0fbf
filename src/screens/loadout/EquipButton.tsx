interface EquipButtonProps {
  skinId: string;
  levelId: string;
  variantId: string;
}

export const EquipButton = (_props: EquipButtonProps) => null;
