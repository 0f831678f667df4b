import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {HistoryGate} from '../../components/HistoryGate';
import {SCROLL_PROPS} from '../../components/Page';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {StateMessage} from '../../components/StateMessage';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {ReportRow} from './ReportRow';

export function ReportsScreen({navigation}) {
  const {t} = useLocalization();
  const reports = useAppState((state) => state.reports);

  return (
    <HistoryGate titleKey="reports.title">
      <Screen
        isList
        title={t('reports.title')}
        footer={<Button icon="plus" label={t('reports.new')} onPress={() => navigation.navigate('NewReport')} />}
      >
        <FlatList
          {...SCROLL_PROPS}
          data={reports}
          renderItem={({item}) => (
            <ReportRow report={item} onPress={() => navigation.navigate('ReportPreview', {reportId: item.id})} />
          )}
          ListHeaderComponent={<Paragraph>{t('reports.hint')}</Paragraph>}
          ListEmptyComponent={
            <StateMessage
              icon="file-document-outline"
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          }
        />
      </Screen>
    </HistoryGate>
  );
}
