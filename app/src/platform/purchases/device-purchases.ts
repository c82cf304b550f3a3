import { Platform } from 'react-native';
import { PhonePurchases } from './phone-purchases';
import type { PurchasesService } from './types';

export const devicePurchases: PurchasesService | null = new PhonePurchases(Platform.OS === 'ios' ? 'apple' : 'google');
