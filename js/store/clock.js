import dayjs from 'dayjs';
import {getLocalDate} from '../domain/dates';

/** Returns the current timestamp with the device's UTC offset. */
export function getNow() {
  return dayjs().format();
}

export function getToday() {
  return getLocalDate(getNow());
}
