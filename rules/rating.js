/** The mean to one decimal, rounded half up in whole numbers so that 4.35 cannot become 4.3. Null without reviews. */
export function ratingAverage(sum, count) {
  return count ? Math.floor((20 * sum + count) / (2 * count)) / 10 : null;
}
