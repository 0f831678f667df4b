import {Button} from '../../components/Button';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Heading} from '../../components/Heading';
import {ListCard} from '../../components/ListCard';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {getDay} from '../../domain/days';
import {parseCupReading} from '../../domain/edits/dayEdits';
import {MAX_TEXT_LENGTH, PAIN_LEVELS, SYMPTOM_FIELDS} from '../../domain/vocabulary';
import {useActions} from '../../hooks/useApp';
import {useDiary} from '../../hooks/useDiary';
import {useFieldError} from '../../hooks/useFieldError';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';
import {CupReadings} from './CupReadings';

const SYMPTOM_ICONS = {isVeryTired: 'sleep', isDizzy: 'weather-windy', hasMissedPlans: 'calendar-remove-outline'};

function getInitialValues(record) {
  const {
    pain = null,
    isVeryTired = false,
    isDizzy = false,
    hasMissedPlans = false,
    note = '',
    cupFluidMl = [],
  } = record;
  return {pain, isVeryTired, isDizzy, hasMissedPlans, note, cupFluidMl, typedReading: ''};
}

export function DayDetailsScreen({route}) {
  const {date} = route.params;
  const {t, formatDate} = useLocalization();
  const {setDayDetails} = useActions();
  const {days, profile} = useDiary();
  const {record} = getDay(days, date);
  const {values, updateValues, hasChanges} = useFormValues(getInitialValues(record));
  const {typedReading, ...details} = values;
  const readingError = useFieldError('cup_reading_invalid');

  /** Moves the typed reading into the list and returns the list. Returns null if the text is not a reading. */
  function addTypedReading() {
    if (typedReading.trim() === '') {
      return details.cupFluidMl;
    }
    try {
      const cupFluidMl = [...details.cupFluidMl, parseCupReading(typedReading)];
      updateValues({cupFluidMl, typedReading: ''});
      return cupFluidMl;
    } catch (error) {
      return readingError.captureError(error);
    }
  }

  function changeTypedReading(text) {
    updateValues({typedReading: text});
    readingError.clearError();
  }

  const {submitForm, isSaving, isSaved} = useFormSubmit(() => {
    const cupFluidMl = addTypedReading();
    return cupFluidMl === null ? null : setDayDetails(date, {...details, cupFluidMl});
  }, t('common.saved'));

  return (
    <Screen title={t('day.title')} footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}>
      <Heading variant="headline">{formatDate(date, 'weekdayLong')}</Heading>
      <Paragraph>{t('day.hint')}</Paragraph>
      <Heading>{t('day.pain')}</Heading>
      <ChoiceGroup
        label={t('day.pain')}
        options={PAIN_LEVELS.map((level) => ({value: level, label: t(`day.painLevels.${level}`)}))}
        value={details.pain}
        onChange={(pain) => updateValues({pain: pain === details.pain ? null : pain})}
      />
      <ListCard>
        {SYMPTOM_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            icon={SYMPTOM_ICONS[field]}
            title={t(`day.${field}`)}
            isOn={details[field]}
            onChange={(isOn) => updateValues({[field]: isOn})}
          />
        ))}
      </ListCard>
      {(profile.productTypes.includes('other') || record.cupFluidMl) && (
        <CupReadings
          readings={details.cupFluidMl}
          typedText={typedReading}
          errorMessage={readingError.message}
          onChangeText={changeTypedReading}
          onAdd={addTypedReading}
          onRemove={(removedIndex) =>
            updateValues({cupFluidMl: details.cupFluidMl.filter((_, index) => index !== removedIndex)})
          }
        />
      )}
      <TextField
        multiline
        label={t('day.note')}
        placeholder={t('day.notePlaceholder')}
        value={details.note}
        characterLimit={MAX_TEXT_LENGTH}
        onChangeText={(note) => updateValues({note})}
      />
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
