import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/tokens';

/** A question on Home. `answers` are `{label, onPress}`; `onPress` and `onDismiss` may be async. */
export function PromptCard({title, message, answers, onDismiss}) {
  const {t} = useLocalization();
  const [runHandler] = useTask((handler) => handler());

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="mutedText"
          label={`${t('common.dismiss')}, ${title}`}
          onPress={() => runHandler(onDismiss)}
          style={styles.dismiss}
        />
      </View>
      <Text variant="smallBody" color="mutedText">
        {message}
      </Text>
      <View style={styles.answers}>
        {answers.map(({label, onPress}) => (
          <Button key={label} variant="tonal" label={label} onPress={() => runHandler(onPress)} style={styles.answer} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  title: {flex: 1},
  dismiss: {marginVertical: -SPACING.md, marginRight: -SPACING.md},
  answers: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs},
  answer: {flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md},
});
