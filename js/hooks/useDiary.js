import {useShallow} from 'zustand/react/shallow';
import {selectDiary} from '../store/selectors';
import {useAppState} from './useApp';

/** Returns `{days, periods, profile, today}`, as the same object until one of them changes. */
export function useDiary() {
  return useAppState(useShallow(selectDiary));
}

/** Like `useDiary`, with the further fields that Trends and reports need. */
export function useReportSource() {
  return useAppState(
    useShallow((state) => ({...selectDiary(state), treatments: state.treatments, lostMonths: state.lostMonths})),
  );
}
