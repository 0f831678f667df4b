import {useCallback, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useActions, useAppState} from '../../hooks/useApp';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useIsLargeText} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {ReportActions} from './ReportActions';
import {ReportView} from './ReportView';

export function ReportPreviewScreen({navigation, route}) {
  const {reportId} = route.params;
  const {t} = useLocalization();
  const isLargeText = useIsLargeText();
  const {readReport, deleteReport} = useActions();
  const isSaved = useAppState((state) => state.reports.some((summary) => summary.id === reportId));
  const {
    value: report,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => readReport(reportId), [readReport, reportId]));
  const deletion = useFormSubmit(() => deleteReport(reportId), t('preview.deleted'));
  const [isConfirming, setIsConfirming] = useState(false);

  // Until the report is saved, Back returns to its form. Saving removes the form from the stack.
  useEffect(() => {
    const state = navigation.getState();
    const routes = state.routes.filter(({name}) => name !== 'NewReport');
    if (isSaved && routes.length < state.routes.length) {
      navigation.reset({...state, routes, index: routes.length - 1});
    }
  }, [isSaved, navigation]);

  const actions = report && <ReportActions report={report} isSaved={isSaved} onDelete={() => setIsConfirming(true)} />;
  return (
    <>
      {report ? (
        <Screen isList isFooterRaised title={t('preview.title')} footer={!isLargeText && actions}>
          <ReportView report={report} header={isLargeText && actions} />
        </Screen>
      ) : (
        <Screen
          title={t('preview.title')}
          footer={
            error && <Button variant="dangerText" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
          }
        >
          <LoadingState error={error} onRetry={reloadValue} />
        </Screen>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('preview.deleteTitle')}
          message={t('preview.deleteMessage')}
          onConfirm={deletion.submitForm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
