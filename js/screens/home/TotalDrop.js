import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Drop} from '../../components/Drop';
import {useAnimatedNumber} from '../../hooks/useAnimatedNumber';
import {DROP_HEIGHT, DROP_WIDTH} from '../../theme/dropShape';
import {ARTWORK_COLORS} from '../../theme/tokens';

const FULL_DROP_ML = 120;

export function TotalDrop({totalMl}) {
  const fillFraction = useAnimatedNumber(Math.min(1, totalMl / FULL_DROP_ML));
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.frame} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        <Drop
          height={height}
          fillFraction={fillFraction}
          color={ARTWORK_COLORS.white}
          fillColor={ARTWORK_COLORS.dropFill}
          scaleColor={ARTWORK_COLORS.dropScale}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '29%', maxWidth: 100, aspectRatio: DROP_WIDTH / DROP_HEIGHT},
});
