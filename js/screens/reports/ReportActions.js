import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {SPACING} from '../../theme/tokens';

export function ReportActions({report, isSaved, onDelete}) {
  const {t} = useLocalization();
  const actions = useActions();
  const [openPdf, isOpening] = useTask(() => actions.openReportPdf(report));
  const [shareReport, isSharing] = useTask(() => actions.shareReport(report));
  const [saveReport, isSaving] = useTask(async () => {
    await actions.saveReport(report);
    actions.showNotice(t('preview.saved'));
  });
  const storageAction = isSaved
    ? {variant: 'dangerTonal', icon: 'trash-can-outline', label: t('common.delete'), onPress: onDelete}
    : {variant: 'tonal', icon: 'content-save-outline', label: t('common.save'), isBusy: isSaving, onPress: saveReport};

  return (
    <View style={styles.actions}>
      <Button {...storageAction} style={styles.half} />
      <Button
        variant="tonal"
        icon="file-eye-outline"
        label={t('preview.openPdf')}
        isBusy={isOpening}
        onPress={openPdf}
        style={styles.half}
      />
      <Button
        icon="email-outline"
        label={t('preview.share')}
        isBusy={isSharing}
        onPress={shareReport}
        style={styles.full}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  half: {flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.md},
  full: {width: '100%'},
});
