import {useActions, useAppState} from '../hooks/useApp';
import {useLocalization} from '../hooks/useLocalization';
import {LoadingState} from './LoadingState';
import {Screen} from './Screen';

/** Shows a loading screen until the whole diary is in memory, so that `children` never see part of it. */
export function HistoryGate({titleKey, children}) {
  const {t} = useLocalization();
  const {loadHistory} = useActions();
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const historyError = useAppState((state) => state.historyError);

  if (isHistoryLoaded) {
    return children;
  }
  return (
    <Screen title={t(titleKey)}>
      <LoadingState error={historyError} onRetry={loadHistory} />
    </Screen>
  );
}
