import { TurboModuleRegistry } from 'react-native';
import type { Spec } from '../specs/NativeStoreBilling';

/** StoreKit 2 or Play Billing. */
export const nativeStore = TurboModuleRegistry.get<Spec>('StoreBilling');
