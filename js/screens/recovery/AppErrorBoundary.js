import {ErrorBoundary} from 'react-error-boundary';
import {Button} from '../../components/Button';
import {Page} from '../../components/Page';
import {StateMessage} from '../../components/StateMessage';
import {useActions} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';

function CrashScreen({resetErrorBoundary}) {
  const {t} = useLocalization();
  return (
    <Page footer={<Button label={t('common.retry')} onPress={resetErrorBoundary} />}>
      <StateMessage icon="alert-circle-outline" tone="warning" title={t('crash.title')} message={t('crash.message')} />
    </Page>
  );
}

export function AppErrorBoundary({children}) {
  const {trackEvent} = useActions();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => trackEvent('app_error')}>
      {children}
    </ErrorBoundary>
  );
}
