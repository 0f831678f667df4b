import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {INTENSITIES} from '../domain/vocabulary';
import {DROP_HEIGHT, DROP_OUTLINE, DROP_WIDTH} from '../theme/dropShape';
import {useAppTheme} from '../theme/useAppTheme';

const DROP_PITCH = 165;
const TOTAL_WIDTH = (INTENSITIES.length - 1) * DROP_PITCH + DROP_WIDTH;

export function IntensityDrops({intensity, height = 18}) {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={(height * TOTAL_WIDTH) / DROP_HEIGHT} height={height} viewBox={`0 0 ${TOTAL_WIDTH} ${DROP_HEIGHT}`}>
        {INTENSITIES.map((level, index) => (
          <Path
            key={level}
            d={DROP_OUTLINE}
            transform={`translate(${index * DROP_PITCH} 0)`}
            fill={level <= intensity ? colors.blood : colors.border}
          />
        ))}
      </Svg>
    </View>
  );
}
