import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useIsNarrow} from '../../hooks/useDisplay';
import {SPACING} from '../../theme/tokens';

function listLabelledValues(columns, values) {
  return values.map((value, index) => `${columns[index + 1]}: ${value}`);
}

function GridRow({cells, ...textProps}) {
  return cells.map((cell, index) => (
    <Text key={index} style={index === 0 ? styles.labelCell : styles.cell} {...textProps}>
      {cell}
    </Text>
  ));
}

/** A summary table. If it is wide or the screen is narrow, each row becomes a list. */
export function TableCard({table: {title, columns, rows, note, isWide}}) {
  const isStacked = useIsNarrow() || isWide;

  function renderRow(row) {
    const [label, ...values] = row;
    const labelledValues = listLabelledValues(columns, values);
    if (isStacked) {
      return (
        <View accessible>
          <Text variant="smallLabel">{label}</Text>
          <Text variant="smallBody">{labelledValues.join('\n')}</Text>
        </View>
      );
    }
    return (
      <View accessible role="group" aria-label={[label, ...labelledValues].join(', ')} style={styles.row}>
        <GridRow cells={row} variant="smallBody" />
      </View>
    );
  }

  return (
    <Card title={title}>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          <GridRow cells={columns} variant="microLabel" color="mutedText" />
        </View>
      )}
      {rows.map((row, index) => (
        <Fragment key={index}>
          <Divider bold />
          {renderRow(row)}
        </Fragment>
      ))}
      {note ? (
        <Text variant="caption" color="mutedText">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs},
  labelCell: {width: '27%'},
  cell: {flex: 1},
});
