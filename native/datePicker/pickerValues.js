import dayjs from 'dayjs';

// Times are picked on a fixed day, because today lacks an hour when daylight saving time starts.
const TIME_REFERENCE_DATE = '2001-01-15';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Converts the app's text values to the local Date objects that the library takes. */
export function createPickerDates({mode, value, minimumDate, maximumDate}) {
  if (mode === 'time') {
    return {value: dayjs(`${TIME_REFERENCE_DATE}T${value}`).toDate()};
  }
  return {
    // iOS displays the nearest bound for a value outside the bounds, without a change event.
    value: dayjs(clampDate(value, minimumDate, maximumDate))
      .hour(12)
      .toDate(),
    ...(minimumDate && {minimumDate: dayjs(minimumDate).startOf('day').toDate()}),
    ...(maximumDate && {maximumDate: dayjs(maximumDate).endOf('day').toDate()}),
  };
}

export function formatPickerDate(date, mode) {
  return dayjs(date).format(mode === 'time' ? 'HH:mm' : 'YYYY-MM-DD');
}
