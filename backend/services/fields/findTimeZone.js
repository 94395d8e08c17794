export async function findTimeZone([longitude, latitude]) {
  // The default data set merges zones that agree since 1970; this one keeps each country's name.
  const { find } = await import('geo-tz/all');
  return find(latitude, longitude)[0];
}
