import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  createMutableFlag,
  type ObservableFlag,
} from '../services/device/ObservableFlag';

/** iOS reports `inactive` during a system prompt, which still counts as the foreground. */
export function createForegroundFlag(): ObservableFlag {
  const flag = createMutableFlag(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    flag.setValue(state !== 'background'),
  );
  return flag;
}

/** An unknown network state counts as online, so requests are attempted. */
export function createOnlineFlag(isForeground: ObservableFlag): ObservableFlag {
  const flag = createMutableFlag(true);
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => flag.setValue(state.isConnected !== false));
  // iOS delivers no network events in the background.
  isForeground.subscribe(() => NetInfo.refresh());
  return flag;
}
