import { AppState } from 'react-native';
import { createObservable, type Observable } from '../utils/observable';

const state = createObservable(AppState.currentState !== 'background');
AppState.addEventListener('change', appState => state.setValue(appState !== 'background'));

/** True in the `inactive` state too, which a Face ID prompt causes. */
export const foregroundState: Observable<boolean> = state;
