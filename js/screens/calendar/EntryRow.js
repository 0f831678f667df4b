import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Pictogram} from '../../components/Pictogram';
import {estimateEntryHundredths} from '../../domain/estimates';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeEntry, getEntryName} from '../../i18n/diaryDescriptions';
import {joinDetails} from '../../i18n/joinDetails';
import {FORM_ROUTE_BY_METHOD} from '../../navigation/destinations';
import {SPACING} from '../../theme/tokens';

export const EntryRow = memo(function EntryRowView({entry}) {
  const localization = useLocalization();
  const {t, formatVolume} = localization;
  const navigation = useNavigation();
  const {deleteEntry, showNotice} = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const unbreakableVolume = formatVolume(estimateEntryHundredths(entry)).replace(' ', '\u00A0');
  const title = joinDetails([getEntryName(entry, localization), unbreakableVolume]);
  const details = describeEntry(entry, localization);

  const [confirmDeletion] = useTask(async () => {
    if (await deleteEntry(entry)) {
      showNotice(t('calendar.entryDeleted'));
    }
  });

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="pencil-outline"
        color="mutedText"
        label={`${t('common.edit')}, ${title}, ${details}`}
        onPress={() => navigation.navigate(FORM_ROUTE_BY_METHOD[entry.method], {entry})}
      />
      <IconButton
        icon="trash-can-outline"
        color="mutedText"
        label={`${t('common.delete')}, ${title}, ${details}`}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );
  const picture = entry.method === 'pictogram' && (
    <Pictogram productType={entry.productType} fillLevel={entry.fillLevel} height={48} />
  );

  return (
    <>
      <ListRow
        icon="water-outline"
        picture={picture}
        title={title}
        subtitle={details}
        trailing={buttons}
        isTrailingWide
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('calendar.deleteTitle')}
          message={`${title}\n${details}`}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', marginHorizontal: -SPACING.md},
});
