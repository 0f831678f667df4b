import {useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Heading} from '../../components/Heading';
import {ListCard} from '../../components/ListCard';
import {OptionalDateRow} from '../../components/OptionalDateRow';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {addDays} from '../../domain/dates';
import {getPresetRange} from '../../domain/reportRange';
import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '../../domain/vocabulary';
import {useActions, useAppState} from '../../hooks/useApp';
import {useReportSource} from '../../hooks/useDiary';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {RangeField} from './RangeField';

const DEFAULT_PERIOD_COUNT = 3;
const DEFAULT_RANGE_DAYS = 90;
const DEFAULT_BIRTH_DATE = '1995-01-01';
const DEFAULT_OPTIONS = {name: '', birthDate: null, note: '', hasAppendix: false, hasDayNotes: false};

export function NewReportScreen({navigation}) {
  const {t} = useLocalization();
  const {createReport, discardDraftReport} = useActions();
  const diary = useReportSource();
  const isDraftSaved = useAppState(({reports, draftReport}) => reports.some(({id}) => id === draftReport?.id));
  const {values: options, updateValues} = useFormValues(DEFAULT_OPTIONS);
  const [selection, setSelection] = useState({periodCount: DEFAULT_PERIOD_COUNT});
  const defaultRange = {rangeStart: addDays(diary.today, -DEFAULT_RANGE_DAYS), rangeEnd: diary.today};
  const range = selection.customRange ?? getPresetRange(diary, selection.periodCount) ?? defaultRange;

  const [openPreview, isCreating] = useTask(async () => {
    const report = await createReport({range, ...options});
    navigation.navigate('ReportPreview', {reportId: report.id});
  });

  // The returned function discards the draft on unmount.
  useEffect(() => discardDraftReport, [discardDraftReport]);

  return (
    <Screen
      title={t('reports.new')}
      footer={<Button label={t('newReport.create')} isBusy={isCreating} onPress={openPreview} />}
    >
      <Heading>{t('newReport.range')}</Heading>
      <RangeField
        periodCount={selection.periodCount}
        range={range}
        onSelectPreset={(periodCount) => setSelection({periodCount})}
        onChangeRange={(customRange) => setSelection({customRange})}
      />
      <Heading>{t('newReport.optional')}</Heading>
      <TextField
        label={t('newReport.name')}
        autoCapitalize="words"
        value={options.name}
        characterLimit={MAX_NAME_LENGTH}
        onChangeText={(name) => updateValues({name})}
      />
      <ListCard>
        <OptionalDateRow
          title={t('report.birthDate')}
          value={options.birthDate}
          defaultDate={DEFAULT_BIRTH_DATE}
          emptyLabel={t('common.add')}
          maximumDate={diary.today}
          onChange={(birthDate) => updateValues({birthDate})}
        />
        <SwitchRow
          icon="format-list-bulleted"
          title={t('newReport.appendix')}
          subtitle={t('newReport.appendixHint')}
          isOn={options.hasAppendix}
          onChange={(hasAppendix) => updateValues({hasAppendix})}
        />
        <SwitchRow
          icon="note-text-outline"
          title={t('newReport.dayNotes')}
          isOn={options.hasDayNotes}
          onChange={(hasDayNotes) => updateValues({hasDayNotes})}
        />
      </ListCard>
      <TextField
        multiline
        label={t('report.note')}
        placeholder={t('newReport.notePlaceholder')}
        value={options.note}
        characterLimit={MAX_TEXT_LENGTH}
        onChangeText={(note) => updateValues({note})}
      />
      <DiscardGuard hasChanges={!isDraftSaved && (options.name !== '' || options.note !== '')} />
    </Screen>
  );
}
