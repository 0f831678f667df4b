import {create} from 'zustand';
import {persist} from 'zustand/middleware';

/** The state of the simulated phone. The controls write it and the stand-ins read it. */
export const usePreviewStore = create(
  persist(
    () => ({
      isConnected: true,
      isDiskFull: false,
      isNotificationPermissionGranted: true,
      reminders: [],
      fontScale: 1,
      systemDialog: null,
    }),
    {name: 'milli-preview', partialize: ({fontScale, systemDialog, ...persistedState}) => persistedState},
  ),
);
