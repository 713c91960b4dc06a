/** The mean of values given in tenths, rounded half up in integers: floats miss many halves. */
export function averageOfTenths(sumOfTenths: number, count: number): number {
  return Math.floor((2 * sumOfTenths + count) / (2 * count)) / 10;
}
