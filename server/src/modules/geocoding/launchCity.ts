/** Porto Alegre: the city of the starter list, and the origin of a search without a position. */
export const LAUNCH_CITY = { id: 4314902, lat: -30.0328, lng: -51.2302 };
