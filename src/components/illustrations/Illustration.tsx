import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import {
  BellDrawing,
  FamilyDrawing,
  KeyDrawing,
  MailDrawing,
  PremiumDrawing,
  ShieldDrawing,
} from './accountDrawings';
import {
  BinDrawing,
  ChecklistDrawing,
  DocumentsDrawing,
  GiftDrawing,
  LiabilityDrawing,
  SearchDrawing,
  TrunkDrawing,
} from './vaultDrawings';

const DRAWINGS = {
  trunk: TrunkDrawing,
  documents: DocumentsDrawing,
  search: SearchDrawing,
  bin: BinDrawing,
  checklist: ChecklistDrawing,
  liability: LiabilityDrawing,
  gift: GiftDrawing,
  family: FamilyDrawing,
  bell: BellDrawing,
  shield: ShieldDrawing,
  key: KeyDrawing,
  mail: MailDrawing,
  premium: PremiumDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
  isOnBrand?: boolean;
}

export function Illustration({ name, size = 160, isOnBrand = false }: IllustrationProps) {
  const { colors } = useAppTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle
          cx={80}
          cy={80}
          r={71}
          fill={isOnBrand ? colors.brandOverlay : colors.primaryContainer}
        />
        <Drawing />
      </Svg>
    </View>
  );
}
