import {useAppState} from './useApp';

export function useLocalization() {
  return useAppState((state) => state.localization);
}
