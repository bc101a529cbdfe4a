// Opens the store on this device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { logoFiles } from '../device/logoFiles';
import { exclusively } from './otherTabs';
import { createStore } from './store';

export const openStore = (onChange) =>
  createStore({ storage: AsyncStorage, exclusively, logoFiles, onChange, now: () => new Date(), newId: randomUUID });
