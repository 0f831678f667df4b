import {useState} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Heading} from '../../components/Heading';
import {SCROLL_PROPS} from '../../components/Page';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {MAX_TEXT_LENGTH} from '../../domain/vocabulary';
import {useActions, useAppState} from '../../hooks/useApp';
import {useFieldError} from '../../hooks/useFieldError';
import {useKeyboardScroll} from '../../hooks/useKeyboardScroll';
import {useLocalization} from '../../hooks/useLocalization';
import {useTask} from '../../hooks/useTask';
import {SPACING} from '../../theme/tokens';
import {DraftCard} from './DraftCard';

export function FeedbackScreen() {
  const {t} = useLocalization();
  const {submitFeedback, getClientInfo, showNotice} = useActions();
  const drafts = useAppState((state) => state.feedbackDrafts) ?? [];
  const [text, setText] = useState('');
  const keyboardScrollProps = useKeyboardScroll();
  const textError = useFieldError('feedback_blank');

  const [sendText, isSaving] = useTask(async () => {
    try {
      await submitFeedback(text);
      setText('');
      Keyboard.dismiss();
      showNotice(t('feedback.thanks'));
    } catch (error) {
      textError.captureError(error);
    }
  });

  function changeText(nextText) {
    setText(nextText);
    textError.clearError();
  }

  const form = (
    <>
      <Paragraph>{t('feedback.explanation', getClientInfo())}</Paragraph>
      <TextField
        multiline
        label={t('feedback.field')}
        placeholder={t('feedback.placeholder')}
        value={text}
        characterLimit={MAX_TEXT_LENGTH}
        errorMessage={textError.message}
        onChangeText={changeText}
      />
      {drafts.length > 0 && <Heading>{t('feedback.history')}</Heading>}
    </>
  );
  return (
    <Screen
      isList
      title={t('feedback.title')}
      footer={<Button icon="send-outline" label={t('feedback.send')} isBusy={isSaving} onPress={sendText} />}
    >
      <FlatList
        {...SCROLL_PROPS}
        {...keyboardScrollProps}
        ListHeaderComponent={form}
        ListHeaderComponentStyle={styles.form}
        data={[...drafts].reverse()}
        renderItem={({item}) => <DraftCard draft={item} />}
      />
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.md},
});
