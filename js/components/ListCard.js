import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {SPACING} from '../theme/tokens';
import {Card} from './Card';

/** A card of rows with a divider between them. */
export function ListCard({children}) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  divider: {marginHorizontal: SPACING.lg},
});
