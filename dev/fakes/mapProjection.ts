import type { Coordinates, Region } from '../../src/utils/geo';

/** An offset in dp from the projection's origin. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Projection {
  projectPosition(position: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
}

/** An equirectangular projection, centred on `region`, that fits it into `size`. */
export function createProjection(region: Region, size: Size): Projection {
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const dpPerLat = Math.min(
    size.height / region.latDelta,
    size.width / (region.lngDelta * lngScale),
  );
  const dpPerLng = dpPerLat * lngScale;

  return {
    projectPosition: ({ lat, lng }) => ({
      x: (lng - region.lng) * dpPerLng,
      y: (region.lat - lat) * dpPerLat,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: region.lat - y / dpPerLat,
      lng: region.lng + x / dpPerLng,
    }),
  };
}
