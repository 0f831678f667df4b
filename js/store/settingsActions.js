import {createLocalization} from '../i18n/localization';
import {DEFAULT_SETTINGS} from './initialState';

const SETTINGS_KEY = 'settings';

/** Re-reads the device's locale. The state keeps its `localization` object if nothing changed. */
export function refreshLocalization({services, getState, setState}) {
  const {settings, localization: previous} = getState();
  const next = createLocalization(settings.language, services.device);
  if (['language', 'uses24HourClock', 'firstWeekday'].some((field) => next[field] !== previous[field])) {
    setState({localization: next});
  }
}

export async function loadSettings(context) {
  const storedSettings = JSON.parse(await context.services.keyValueStore.getItem(SETTINGS_KEY));
  context.setState({settings: {...DEFAULT_SETTINGS, ...storedSettings}});
  refreshLocalization(context);
}

export function updateSettings(context, changes) {
  return context.enqueueWrite(async () => {
    const settings = {...context.getState().settings, ...changes};
    await context.services.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
    context.setState({settings});
    refreshLocalization(context);
  });
}

export function deleteSettings({services}) {
  return services.keyValueStore.removeItem(SETTINGS_KEY);
}
