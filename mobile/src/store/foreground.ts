import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createObservable, type Observable } from '../utils/observable';

const state = createObservable(AppState.currentState !== 'background');
AppState.addEventListener('change', appState => state.setValue(appState !== 'background'));
state.subscribe(() => focusManager.setFocused(state.getValue()));

/** True in the `inactive` state too, which a Face ID prompt causes. */
export const foregroundState: Observable<boolean> = state;
