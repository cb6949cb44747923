import { TILE_ZOOM, TILES } from '../../assets/map';

/** @typedef {{lat: number, lng: number}} Position */
/** @typedef {{width: number, height: number}} Size */

const EQUATOR_METERS = 40075017;
const TILE_COUNT = 2 ** TILE_ZOOM;

const toRadians = degrees => (degrees * Math.PI) / 180;

const getParallelMeters = lat => EQUATOR_METERS * Math.cos(toRadians(lat));

const listIndexes = (center, radius) => {
  const first = Math.floor(center - radius);
  const length = Math.floor(center + radius) - first + 1;
  return Array.from({ length }, (_, offset) => first + offset);
};

/**
 * The bundled Web Mercator tiles that a view shows, with their frames in points.
 *
 * @param {Position} center
 * @param {number} metersPerPoint
 * @param {Size} size
 */
export const listVisibleTiles = (center, metersPerPoint, { width, height }) => {
  const centerX = ((center.lng + 180) / 360) * TILE_COUNT;
  const centerY =
    ((1 - Math.asinh(Math.tan(toRadians(center.lat))) / Math.PI) / 2) *
    TILE_COUNT;
  // Whole points leave no seam between tiles.
  const tileSize = Math.ceil(
    getParallelMeters(center.lat) / TILE_COUNT / metersPerPoint,
  );

  return listIndexes(centerX, width / 2 / tileSize)
    .flatMap(x =>
      listIndexes(centerY, height / 2 / tileSize).map(y => ({
        key: `${x}/${y}`,
        source: TILES[`${x}/${y}`],
        frame: {
          height: tileSize,
          left: Math.round(width / 2 + (x - centerX) * tileSize),
          top: Math.round(height / 2 + (y - centerY) * tileSize),
          width: tileSize,
        },
      })),
    )
    .filter(({ source }) => source);
};

/** The same view as a react-native-maps region. */
export const getRegion = ({ lat, lng }, metersPerPoint, { width, height }) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: (height * metersPerPoint * 360) / EQUATOR_METERS,
  longitudeDelta: (width * metersPerPoint * 360) / getParallelMeters(lat),
});
