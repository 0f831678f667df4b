import {getLocalDate} from '../../domain/dates';
import {findRating} from '../../domain/edits/entryEdits';
import {buildChangeEntries} from '../../domain/entries';
import {estimateEntryHundredths} from '../../domain/estimates';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useSinglePress} from '../../hooks/useSinglePress';
import {useConcurrentTask, useTask} from '../../hooks/useTask';
import {getEntryName} from '../../i18n/diaryDescriptions';
import {joinDetails} from '../../i18n/joinDetails';
import {getNow} from '../../store/clock';

/** Returns the entry that `changes` added or replaced on `date`. */
function findSavedEntry(changes, date) {
  const {previousDay, nextDay} = changes.findLast((change) => change.date === date);
  return nextDay.entries.find((entry) => !previousDay.entries.includes(entry));
}

/** Returns functions that save an entry at once, then offer Undo and adding a clot or leak. */
export function useQuickLog() {
  const localization = useLocalization();
  const {t, formatVolume} = localization;
  const {addEntries, updateEntry, undoChanges, showNotice} = useActions();
  const days = useAppState((state) => state.days);

  const [undoEntry] = useTask(async (changes) => {
    await undoChanges(changes);
    showNotice(t('quickLog.undone'));
  });

  const [amendEntry] = useTask(async (entry, fields, earlierChanges) => {
    showSavedNotice([...earlierChanges, ...(await updateEntry(entry, fields))], entry.date);
  });

  const saveEntry = useConcurrentTask(async (entry) => {
    const changes = await addEntries([entry]);
    if (changes) {
      showSavedNotice(changes, entry.date);
    }
  });
  const saveEntryOnce = useSinglePress(saveEntry);

  function showSavedNotice(changes, date) {
    const entry = findSavedEntry(changes, date);
    const details = joinDetails([
      getEntryName(entry, localization),
      entry.clots && t('common.clot'),
      entry.flooding && t('common.leak'),
      formatVolume(estimateEntryHundredths(entry)),
    ]);
    const actions = [
      !entry.clots && {label: t('quickLog.addClot'), onPress: () => amendEntry(entry, {clots: true}, changes)},
      !entry.flooding && {label: t('quickLog.addLeak'), onPress: () => amendEntry(entry, {flooding: true}, changes)},
      {label: t('quickLog.undo'), onPress: () => undoEntry(changes)},
    ];
    showNotice(t('logging.saved', {details}), actions.filter(Boolean));
  }

  function logChange(size, fillLevel) {
    const [entry] = buildChangeEntries({
      products: [{size, fillLevel}],
      changedAt: getNow(),
      clots: false,
      flooding: false,
    });
    saveEntryOnce(entry);
  }

  /** A new rating keeps the clot and leak of the one that it replaces. */
  function logRating(intensity) {
    const date = getLocalDate(getNow());
    const {clots = false, flooding = false} = findRating(days, date) ?? {};
    saveEntryOnce({method: 'diary', date, intensity, clots, flooding});
  }

  return {logChange, logRating};
}
