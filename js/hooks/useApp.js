import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

/** Provides `{store, actions, services}`. */
export const AppContext = createContext(null);

export function useAppState(selector) {
  return useStore(useContext(AppContext).store, selector);
}

export function useActions() {
  return useContext(AppContext).actions;
}

export function useServices() {
  return useContext(AppContext).services;
}
