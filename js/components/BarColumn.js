import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {useAppTheme} from '../theme/useAppTheme';
import {Text} from './Text';

const BAR_WIDTH_RATIO = 0.56;
const MAX_BAR_WIDTH = 44;
const BASELINE_HEIGHT = 4;

/** One column of a BarChart. A column without an amount shows a faint baseline in place of a bar. */
export const BarColumn = memo(function BarColumnView({
  width,
  plotAreaHeight,
  barHeight,
  valueLabel,
  label,
  accessibleName,
  isEmphasized,
}) {
  const {colors} = useAppTheme();
  const height = Math.max(useAnimatedNumber(barHeight), BASELINE_HEIGHT);
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.round(width * BAR_WIDTH_RATIO));

  return (
    <View accessible role="img" aria-label={accessibleName} style={[styles.column, {width}]}>
      <View style={[styles.plotArea, {height: plotAreaHeight}]}>
        <Text variant="microLabel" style={{backgroundColor: colors.surface}}>
          {valueLabel}
        </Text>
        <Svg width={barWidth} height={height}>
          <Rect
            width={barWidth}
            height={height}
            rx={Math.min(6, height / 2)}
            fill={barHeight > 0 ? colors.blood : colors.border}
          />
        </Svg>
      </View>
      <Text variant={isEmphasized ? 'microLabel' : 'micro'} color={isEmphasized ? 'text' : 'mutedText'} align="center">
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  column: {gap: 6},
  plotArea: {alignItems: 'center', justifyContent: 'flex-end'},
});
