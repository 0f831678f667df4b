import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {getLocalDate} from '../../domain/dates';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {SPACING} from '../../theme/tokens';

const STATUS_BADGES = {
  queued: {icon: 'clock-outline'},
  sent: {icon: 'check'},
  failed: {icon: 'alert-circle-outline', tone: 'warning'},
};

export function DraftCard({draft: {id, text, status, createdAt}}) {
  const {t, formatDate} = useLocalization();
  const {retryFeedback, deleteFeedback} = useActions();
  const [retryDraft] = useTask(() => retryFeedback(id));
  const [deleteDraft] = useTask(() => deleteFeedback(id));
  const [isConfirming, setIsConfirming] = useState(false);
  const date = formatDate(getLocalDate(createdAt), 'longWithYear');

  return (
    <>
      <ListCard>
        <ListRow
          {...STATUS_BADGES[status]}
          title={t(`feedback.statuses.${status}`)}
          subtitle={t(`feedback.statusHints.${status}`, {date})}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="mutedText"
              label={`${t('common.delete')}, ${date}`}
              onPress={() => setIsConfirming(true)}
              style={styles.delete}
            />
          }
        />
        <View style={styles.body}>
          <Text variant="smallBody">{text}</Text>
          {status === 'failed' && <Button variant="tonal" label={t('common.retry')} onPress={retryDraft} />}
        </View>
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('feedback.deleteTitle')}
          onConfirm={deleteDraft}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING.md, padding: SPACING.lg},
  delete: {marginHorizontal: -SPACING.md},
});
