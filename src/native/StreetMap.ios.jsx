import { Settings, StyleSheet } from 'react-native';
import MapView, { LocalTile } from 'react-native-maps';

import { getRegion } from '../components/map/projection';

const TILE_PIXELS = 512;

/** A view-only map of the bundled tiles, with the props of TileMap. */
const StreetMap = ({ center, metersPerPoint, size }) => (
  <MapView
    pitchEnabled={false}
    region={getRegion(center, metersPerPoint, size)}
    rotateEnabled={false}
    scrollEnabled={false}
    style={StyleSheet.absoluteFill}
    zoomEnabled={false}
  >
    {/* It replaces Apple's map. AppDelegate.swift registers the directory. */}
    <LocalTile
      pathTemplate={`${Settings.get('tileDirectory')}/{z}/{x}/{y}.png`}
      tileSize={TILE_PIXELS}
    />
  </MapView>
);

export default StreetMap;
