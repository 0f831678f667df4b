import {getLocalDate} from '../domain/dates';

/** Names the content of a stored document, such as 'month/2027-01'. `documentName` is null if it is unknown. */
export function describeDocument(documentName, {t, formatDate}) {
  const [type, key] = (documentName ?? 'unknown').split('/');
  return type === 'month'
    ? t('documents.month', {month: formatDate(`${key}-01`, 'monthWithYear')})
    : t(`documents.${type}`);
}

export function describeLastBackup(lastBackupAt, {t, formatDate}) {
  return lastBackupAt
    ? t('backup.last', {date: formatDate(getLocalDate(lastBackupAt), 'longWithYear')})
    : t('backup.never');
}
