import {useState} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {describeDocument} from '../../i18n/storageDescriptions';
import {ProgressDialog} from './ProgressDialog';

/** Exports a backup if `prepareExport` resolves to true, and calls `onSaved` once the user has seen the result. */
export function ExportButton({prepareExport, onSaved, isDisabled}) {
  const localization = useLocalization();
  const {t, formatList} = localization;
  const {exportBackup, showNotice} = useActions();
  const [progress, setProgress] = useState(null);
  const [omittedNames, setOmittedNames] = useState([]);

  function finishExport() {
    setOmittedNames([]);
    onSaved?.();
    showNotice(t('backup.saved'));
  }

  const [runExport, isExporting] = useTask(async () => {
    if (!(await prepareExport())) {
      return;
    }
    setProgress(0);
    const result = await exportBackup(setProgress);
    if (!result.isSaved) {
      showNotice(t('backup.cancelled'));
    } else if (result.omittedNames.length > 0) {
      setOmittedNames(result.omittedNames);
    } else {
      finishExport();
    }
  });

  return (
    <>
      <Button icon="tray-arrow-up" label={t('backup.export')} isDisabled={isDisabled} onPress={runExport} />
      {isExporting && progress !== null && <ProgressDialog title={t('backup.exporting')} progress={progress} />}
      {omittedNames.length > 0 && (
        <Dialog
          title={t('backup.omittedTitle')}
          message={t('backup.omittedMessage', {
            items: formatList(omittedNames.map((name) => describeDocument(name, localization))),
          })}
          onDismiss={finishExport}
          actions={[{label: t('common.done'), onPress: finishExport}]}
        />
      )}
    </>
  );
}
