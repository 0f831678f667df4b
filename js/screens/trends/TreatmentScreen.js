import {useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {DiscardGuard} from '../../components/DiscardGuard';
import {ListCard} from '../../components/ListCard';
import {OptionalDateRow} from '../../components/OptionalDateRow';
import {Paragraph} from '../../components/Paragraph';
import {PickerRow} from '../../components/PickerRow';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../domain/vocabulary';
import {useActions, useAppState} from '../../hooks/useApp';
import {useDayName} from '../../hooks/useDayName';
import {useFieldError} from '../../hooks/useFieldError';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useFormValues} from '../../hooks/useFormValues';
import {useLocalization} from '../../hooks/useLocalization';

/** Adds a treatment, or edits the `treatment` parameter. */
export function TreatmentScreen({route: {params = {}}}) {
  const {t} = useLocalization();
  const getDayName = useDayName();
  const {saveTreatment, deleteTreatment} = useActions();
  const today = useAppState((state) => state.today);
  const {values, updateValues, hasChanges} = useFormValues(
    params.treatment ?? {name: '', startDate: today, endDate: null},
  );
  const nameError = useFieldError('treatment_name_missing');
  const saving = useFormSubmit(() => saveTreatment(values).catch(nameError.captureError), t('common.saved'));
  const deletion = useFormSubmit(() => deleteTreatment(values.id), t('treatment.deleted'));
  const [isConfirming, setIsConfirming] = useState(false);

  function changeName(name) {
    updateValues({name});
    nameError.clearError();
  }

  return (
    <Screen
      title={t('treatment.title')}
      footer={<Button label={t('common.save')} isBusy={saving.isSaving} onPress={saving.submitForm} />}
    >
      <Paragraph>{t('treatment.hint')}</Paragraph>
      <TextField
        label={t('treatment.name')}
        placeholder={t('treatment.namePlaceholder')}
        value={values.name}
        characterLimit={MAX_NAME_LENGTH}
        errorMessage={nameError.message}
        onChangeText={changeName}
      />
      <ListCard>
        <PickerRow
          title={t('treatment.start')}
          value={values.startDate}
          valueLabel={getDayName(values.startDate)}
          maximumDate={today}
          onChange={(startDate) => updateValues({startDate})}
        />
        <OptionalDateRow
          title={t('treatment.end')}
          value={values.endDate}
          defaultDate={today}
          emptyLabel={t('treatment.ongoing')}
          minimumDate={values.startDate}
          onChange={(endDate) => updateValues({endDate})}
        />
      </ListCard>
      {params.treatment && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('treatment.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('treatment.deleteTitle')}
          message={t('treatment.deleteMessage')}
          onConfirm={deletion.submitForm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges && !saving.isSaved && !deletion.isSaved} />
    </Screen>
  );
}
