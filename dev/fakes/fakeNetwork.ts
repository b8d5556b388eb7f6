import axios, { AxiosError, type AxiosInstance } from 'axios';
import {
  createMutableFlag,
  type MutableFlag,
  type ObservableFlag,
} from '../../services/device/ObservableFlag';
import type { ControllableFake } from './FakeControl';

/** Returns a flag that starts true. Its control names the values `trueOption` and `falseOption`. */
export function createFakeFlag(
  label: string,
  trueOption: string,
  falseOption: string,
): MutableFlag & ControllableFake {
  const flag = createMutableFlag(true);
  return {
    ...flag,
    controls: [
      {
        kind: 'choice',
        label,
        options: [trueOption, falseOption],
        getValue: () => (flag.getValue() ? trueOption : falseOption),
        setValue: value => flag.setValue(value === trueOption),
      },
    ],
  };
}

/** Returns a real HTTP client whose requests and responses are lost while `isOnline` is false. */
export function createInterruptibleHttpClient(
  serverUrl: string,
  isOnline: ObservableFlag,
): AxiosInstance {
  const passIfOnline = <Message>(message: Message): Message => {
    if (!isOnline.getValue()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return message;
  };
  const httpClient = axios.create({ baseURL: serverUrl, proxy: false });
  httpClient.interceptors.request.use(passIfOnline);
  httpClient.interceptors.response.use(passIfOnline);
  return httpClient;
}
