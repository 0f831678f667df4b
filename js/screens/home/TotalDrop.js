import {Drop} from '../../components/Drop';
import {useAnimatedNumber} from '../../hooks/useAnimatedNumber';
import {useIsNarrow} from '../../hooks/useDisplay';
import {ARTWORK_COLORS} from '../../theme/tokens';

const FULL_DROP_ML = 120;

export function TotalDrop({totalMl}) {
  const isNarrow = useIsNarrow();
  const fillFraction = useAnimatedNumber(Math.min(1, totalMl / FULL_DROP_ML));
  return (
    <Drop
      height={isNarrow ? 64 : 124}
      fillFraction={fillFraction}
      color={ARTWORK_COLORS.white}
      fillColor={ARTWORK_COLORS.dropFill}
      scaleColor={ARTWORK_COLORS.dropScale}
    />
  );
}
