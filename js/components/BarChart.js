import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {getBarHeight, getScaleMaximum} from '../domain/chartGeometry';
import {useFontScale} from '../hooks/useDisplay';
import {useLocalization} from '../hooks/useLocalization';
import {SPACING, TEXT_STYLES} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {BarColumn} from './BarColumn';
import {Text} from './Text';

/**
 * One bar for the `totalHundredths` of each of `items`, on a scale that starts at zero. If they do not fit, it scrolls
 * sideways and starts with `visibleIndex` in view. `describeItem` returns `{valueLabel, label, accessibleName,
 * isEmphasized}`. `threshold` is `{value, label}`.
 */
export function BarChart({
  items,
  describeItem,
  plotHeight,
  minColumnWidth,
  minColumnCount = 1,
  scaleMaximum,
  threshold,
  visibleIndex = 0,
}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const fontScale = useFontScale();
  const [listWidth, setListWidth] = useState(0);
  const highestValue = getScaleMaximum([...items.map((item) => item.totalHundredths), threshold?.value]);
  const maximum = scaleMaximum ?? highestValue;
  const columnWidth = Math.max(
    minColumnWidth * fontScale,
    Math.floor(listWidth / Math.max(minColumnCount, items.length)),
  );
  const visibleColumnCount = Math.max(1, Math.floor(listWidth / columnWidth));
  const firstIndex = listWidth === 0 ? 0 : Math.max(0, visibleIndex + 1 - visibleColumnCount);
  const isScrollable = listWidth > 0 && columnWidth * items.length > listWidth;
  const labelHeight = TEXT_STYLES.microLabel.lineHeight * fontScale;
  const plotAreaHeight = getBarHeight(highestValue, maximum, plotHeight) + labelHeight;
  const thresholdTop = threshold ? plotAreaHeight - getBarHeight(threshold.value, maximum, plotHeight) : 0;

  function renderColumn({item, index}) {
    const barHeight = getBarHeight(item.totalHundredths, maximum, plotHeight);
    return (
      <BarColumn
        width={columnWidth}
        plotAreaHeight={plotAreaHeight}
        barHeight={barHeight}
        {...describeItem(item, index)}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}>
        {threshold && (
          <Svg width={listWidth} height={2} style={[styles.thresholdLine, {top: thresholdTop - 1}]}>
            <Line x2={listWidth} y1={1} y2={1} stroke={colors.mutedText} strokeDasharray="4 4" />
          </Svg>
        )}
        <FlatList
          horizontal
          key={firstIndex}
          initialScrollIndex={firstIndex}
          tabIndex={0}
          data={items}
          renderItem={renderColumn}
          getItemLayout={(_, index) => ({length: columnWidth, offset: columnWidth * index, index})}
          windowSize={5}
        />
        {isScrollable && (
          <Text
            aria-hidden
            variant="micro"
            color="mutedText"
            align="center"
            style={styles.scrollHint}
          >{`‹  ${t('common.swipeForMore')}  ›`}</Text>
        )}
      </View>
      {threshold && (
        <Text variant="micro" color="mutedText" style={{marginTop: thresholdTop - labelHeight / 2}}>
          {threshold.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: SPACING.sm},
  scrollHint: {marginTop: 6},
  plot: {flex: 1},
  thresholdLine: {position: 'absolute'},
});
