/** Divides `seatCount` as evenly as possible among the fewest cars, fullest car first. */
export function splitSeats(seatCount: number, seatCapacity: number): number[] {
  const carCount = Math.ceil(seatCount / seatCapacity);
  return Array.from({ length: carCount }, (_, carIndex) => Math.ceil((seatCount - carIndex) / carCount));
}
