export function sumAmounts(items: readonly { amountPesewas: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountPesewas, 0);
}
