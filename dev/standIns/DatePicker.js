import {useRef} from 'react';
import {Dialog} from '../../js/components/Dialog';
import {useLocalization} from '../../js/hooks/useLocalization';
import {useAppTheme} from '../../js/theme/useAppTheme';

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: 12,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: 12,
  font: '17px Figtree-Regular',
};

export function DatePicker({mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const inputRef = useRef(null);

  function confirmValue() {
    // A phone's picker cannot return an empty or out-of-range value.
    if (inputRef.current.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  const range = mode === 'date' ? {min: minimumDate, max: maximumDate} : {};
  const actions = [
    {label: t('common.done'), onPress: confirmValue, variant: 'primary'},
    {label: t('common.cancel'), onPress: onDismiss, variant: 'text'},
  ];
  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={value}
        required
        {...range}
        style={{...INPUT_STYLE, color: colors.text, backgroundColor: colors.surface, borderColor: colors.mutedText}}
      />
    </Dialog>
  );
}
