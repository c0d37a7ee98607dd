import {distanceBetween} from 'geofire-common';
import type {Point} from './records';

/** A little under the true figure, so that a box errs on the large side. */
const kmPerDegree = 110.5;

export const distanceKm = (from: Point, to: Point) =>
  distanceBetween([from.lat, from.lng], [to.lat, to.lng]);

/** Ranges that hold every point within the radius. Across the date line, that is all longitudes. */
export function boxAround({lat, lng}: Point, radiusKm: number) {
  const height = radiusKm / kmPerDegree;
  const width = height / Math.cos((Math.min(90, Math.abs(lat) + height) * Math.PI) / 180);
  return {
    lat: {gte: lat - height, lte: lat + height},
    lng: Math.abs(lng) + width > 180 ? {gte: -180, lte: 180} : {gte: lng - width, lte: lng + width},
  };
}
