/** Returns the only device information that a request contains. */
export function getClientInfo({services: {device}}) {
  return {appVersion: device.getAppVersion(), os: device.getOsName()};
}

/** @param {'app_opened' | 'report_created' | 'feedback_sent' | 'app_error'} name */
export function trackEvent(context, name) {
  if (context.getState().profile?.analyticsOptIn) {
    context.services.api.sendEvent({name, ...getClientInfo(context)});
  }
}
