import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {getLocalDate} from '../../domain/dates';
import {sumValues} from '../../domain/numbers';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';

function describeContents({periodCount, entryCount, reportCount}, {t, formatList}) {
  return formatList([
    t('common.periodCount', {count: periodCount}),
    t('restore.entryCount', {count: entryCount}),
    t('restore.reportCount', {count: reportCount}),
  ]);
}

/** Returns what a restore would replace, or null on a fresh install. */
function describeReplacement({status, profile, isHistoryLoaded, days, periods, reports, localization}) {
  if (status === 'ready' && profile === null && days.length === 0) {
    return null;
  }
  if (!isHistoryLoaded) {
    return localization.t('restore.replacesUnreadable');
  }
  const entryCount = sumValues(days.map((day) => day.entries.length));
  const contents = describeContents(
    {periodCount: periods.length, entryCount, reportCount: reports.length},
    localization,
  );
  return localization.t('restore.replaces', {contents});
}

export function RestoreConfirmDialog({backup, ...handlers}) {
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const replacement = useAppState(describeReplacement);
  const message = t('restore.holds', {
    date: formatDate(getLocalDate(backup.createdAt), 'longWithYear'),
    contents: describeContents(backup.summary, localization),
  });

  return (
    <ConfirmDialog
      title={t('restore.confirmTitle')}
      message={message}
      confirmLabel={t(replacement ? 'restore.confirmReplace' : 'restore.confirm')}
      variant={replacement ? 'danger' : 'primary'}
      {...handlers}
    >
      {replacement && <Banner message={replacement} />}
    </ConfirmDialog>
  );
}
