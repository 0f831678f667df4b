import {useState} from 'react';
import {DatePicker} from './DatePicker';
import {ListRow} from './ListRow';

/** A row that opens the platform's date or time picker. `valueLabel` is how the row shows `value`. */
export function PickerRow({mode = 'date', title, subtitle, value, valueLabel, minimumDate, maximumDate, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const icon = mode === 'date' ? 'calendar-outline' : 'clock-outline';

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={title}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
