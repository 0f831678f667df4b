import {useId} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, Path} from 'react-native-svg';
import {
  DROP_HEIGHT,
  DROP_OUTLINE,
  DROP_SCALE,
  DROP_WIDTH,
  getDropFillPath,
  LOGO_FILL_FRACTION,
} from '../theme/dropShape';
import {ARTWORK_COLORS} from '../theme/tokens';

/** A drop with a measuring scale. With only a `height`, it is Milli's logo. */
export function Drop({
  height,
  fillFraction = LOGO_FILL_FRACTION,
  color = ARTWORK_COLORS.logo,
  fillColor = ARTWORK_COLORS.logoFill,
  scaleColor = ARTWORK_COLORS.white,
}) {
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={(height * DROP_WIDTH) / DROP_HEIGHT} height={height} viewBox={`0 0 ${DROP_WIDTH} ${DROP_HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={DROP_OUTLINE} />
          </ClipPath>
        </Defs>
        <Path d={DROP_OUTLINE} fill={color} />
        {fillFraction > 0 && <Path d={getDropFillPath(fillFraction)} fill={fillColor} clipPath={`url(#${clipId})`} />}
        <Path d={DROP_SCALE} stroke={scaleColor} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
