import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useActions} from './useApp';
import {useTask} from './useTask';

/**
 * Runs `saveForm`, then shows `savedMessage` and closes the screen. If it fails, or resolves to null because the user
 * cancelled a question, the form stays as it is.
 */
export function useFormSubmit(saveForm, savedMessage) {
  const navigation = useNavigation();
  const {showNotice} = useActions();
  const [isSaved, setIsSaved] = useState(false);

  const [submitForm, isSaving] = useTask(async (...args) => {
    if (!isSaved && (await saveForm(...args)) !== null) {
      setIsSaved(true);
      showNotice(savedMessage);
    }
  });

  // The screen closes after a render with `isSaved`, so that its DiscardGuard no longer asks.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {submitForm, isSaving, isSaved};
}
