import { amountProblems, checkAmount } from '../money';
import type { Problem } from '../problems';
import type { RequestFields } from './fields';

/** `originalAmountMinor` and `originalCurrency` must be both null or both set. */
export function listOriginalAmountProblems(
  { originalAmountMinor, originalCurrency }: RequestFields,
  organizationCurrency: string,
): Problem[] {
  if (originalAmountMinor === null && originalCurrency === null) return [];
  if (originalCurrency === null) return [{ reason: 'currencyUnknown', field: 'originalCurrency' }];
  if (originalCurrency === organizationCurrency) {
    return [{ reason: 'originalCurrencySame', field: 'originalCurrency' }];
  }
  if (originalAmountMinor === null) return [{ reason: 'amountMissing', field: 'originalAmount' }];
  const originalAmount = checkAmount(originalAmountMinor, originalCurrency);
  return amountProblems(originalAmount, originalCurrency, 'originalAmount');
}

export function listTaxProblems(
  { taxMinor, amountMinor }: RequestFields,
  currency: string,
): Problem[] {
  if (taxMinor === null) return [];
  if (taxMinor > amountMinor) return [{ reason: 'taxAboveAmount', field: 'tax' }];
  return amountProblems(checkAmount(taxMinor, currency), currency, 'tax');
}
