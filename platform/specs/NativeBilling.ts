/** React Native's codegen turns this file into the interfaces that ios/ and android/ implement. */
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the formatted price of each of `productIds` that the store sells. */
  getPrices(productIds: string[]): Promise<{ [productId: string]: string }>;
  /** Resolves to the paid purchases that are current or unfinished. */
  listPurchases(): Promise<{ id: string; token: string }[]>;
  purchaseProduct(
    productId: string,
    accountId: string,
  ): Promise<'purchased' | 'pending' | 'cancelled'>;
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
