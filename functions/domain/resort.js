export const RESORT = {
  name: "Kavos",
  island: "Corfu",
  timeZone: "Europe/Athens",
  center: { lat: 39.386, lon: 20.113 },
  /** The area that the map shows when it opens. */
  bounds: { south: 39.376, north: 39.396, west: 20.105, east: 20.121 },
};
