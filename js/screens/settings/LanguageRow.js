import {useState} from 'react';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/ListRow';
import {LANGUAGES} from '../../domain/vocabulary';
import {useActions, useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';

export function LanguageRow() {
  const {t} = useLocalization();
  const {updateSettings, syncReminders} = useActions();
  const language = useAppState((state) => state.settings.language);
  const [isOpen, setIsOpen] = useState(false);
  const options = ['system', ...LANGUAGES].map((value) => ({value, label: t(`settings.languages.${value}`)}));
  const closeDialog = () => setIsOpen(false);

  const [selectLanguage] = useTask(async (selectedLanguage) => {
    closeDialog();
    await updateSettings({language: selectedLanguage});
    await syncReminders();
  });

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        subtitle={t(`settings.languages.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('settings.language')}
          onDismiss={closeDialog}
          actions={[{label: t('common.cancel'), variant: 'text', onPress: closeDialog}]}
        >
          <ChoiceGroup
            label={t('settings.language')}
            columnCount={1}
            options={options}
            value={language}
            onChange={selectLanguage}
          />
        </Dialog>
      )}
    </>
  );
}
