/** For example `White Toyota Vitz`. */
export function formatVehicle({ color, model }: { color: string; model: string }): string {
  return `${color} ${model}`;
}
