import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite on a phone, IndexedDB in a browser. Each key starts with its format and version. */
export const storage = createAsyncStorage('vacation-countdown');
