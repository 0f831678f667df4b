import packageJson from '../../package.json';
import {usePreviewStore} from '../preview/previewStore';

export const device = {
  getAppVersion: () => packageJson.version,
  // The API accepts only the two phone platforms.
  getOsName: () => 'Android',
  getLocaleTags: () => [...navigator.languages],
  uses24HourClock: () => !new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'}).resolvedOptions().hour12,
  useFontScale: () => usePreviewStore((state) => state.fontScale),
};
