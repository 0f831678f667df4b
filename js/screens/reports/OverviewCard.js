import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {FigureRow} from '../../components/FigureRow';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/tokens';
import {LabelledValue} from './LabelledValue';

export function OverviewCard({content: {title, subtitle, patientFields, figures}}) {
  return (
    <Card title={title}>
      <Text variant="caption" color="mutedText">
        {subtitle}
      </Text>
      {patientFields
        .filter((field) => field.value)
        .map((field) => (
          <LabelledValue key={field.label} {...field} />
        ))}
      <Divider bold style={styles.divider} />
      <FigureRow>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {marginVertical: SPACING.xs},
});
