import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../storage';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('gym-check-friend');
}
