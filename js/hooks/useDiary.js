import {useShallow} from 'zustand/react/shallow';
import {selectDiary} from '../store/selectors';
import {useAppState} from './useApp';

/** Returns `{days, periods, treatments, profile, today}`, as the same object until one of them changes. */
export function useDiary() {
  return useAppState(useShallow(selectDiary));
}
