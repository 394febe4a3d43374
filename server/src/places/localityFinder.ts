import { getBoundsAround, MICRODEGREES_PER_DEGREE, type Coordinate } from '@transit/core';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getHouseCoordinate, getLocalities, type AddressData, type Locality } from './addressData';

/** Tried in order. A coordinate with no address within the last radius is abroad. */
const SEARCH_RADII_METERS = [100, 400, 2000];

export type LocalityFinder = (coordinate: Coordinate) => Locality | undefined;

function getDegreeRange(microdegrees: Int32Array): [min: number, max: number] {
  return [
    microdegrees.reduce((min, value) => Math.min(min, value)) / MICRODEGREES_PER_DEGREE,
    microdegrees.reduce((max, value) => Math.max(max, value)) / MICRODEGREES_PER_DEGREE,
  ];
}

function indexStreetBounds({ houseStarts, houseLats, houseLons, localityIndexes }: AddressData): Flatbush {
  const spatialIndex = new Flatbush(localityIndexes.length);
  for (let streetIndex = 0; streetIndex < localityIndexes.length; streetIndex++) {
    const [west, east] = getDegreeRange(
      houseLons.subarray(houseStarts[streetIndex], houseStarts[streetIndex + 1]),
    );
    const [south, north] = getDegreeRange(
      houseLats.subarray(houseStarts[streetIndex], houseStarts[streetIndex + 1]),
    );
    spatialIndex.add(west, south, east, north);
  }
  spatialIndex.finish();
  return spatialIndex;
}

/** The finder returns the locality of the nearest address. */
export function createLocalityFinder(addresses: AddressData): LocalityFinder {
  const { houseStarts, localityIndexes } = addresses;
  if (localityIndexes.length === 0) return () => undefined;
  const localities = getLocalities(addresses);
  const spatialIndex = indexStreetBounds(addresses);

  function findWithinRadius(center: Coordinate, radiusMeters: number): Locality | undefined {
    const ruler = new CheapRuler(center.lat, 'meters');
    const { west, south, east, north } = getBoundsAround(center, radiusMeters);
    let nearestLocality: Locality | undefined;
    let nearestMeters = radiusMeters;
    for (const streetIndex of spatialIndex.search(west, south, east, north)) {
      for (
        let houseIndex = houseStarts[streetIndex];
        houseIndex < houseStarts[streetIndex + 1];
        houseIndex++
      ) {
        const { lat, lon } = getHouseCoordinate(addresses, houseIndex);
        const distanceMeters = ruler.distance([center.lon, center.lat], [lon, lat]);
        if (distanceMeters >= nearestMeters) continue;
        nearestMeters = distanceMeters;
        nearestLocality = localities[localityIndexes[streetIndex]];
      }
    }
    return nearestLocality;
  }

  return (coordinate) => {
    for (const radiusMeters of SEARCH_RADII_METERS) {
      const locality = findWithinRadius(coordinate, radiusMeters);
      if (locality) return locality;
    }
    return undefined;
  };
}
