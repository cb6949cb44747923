import { Image, StyleSheet } from 'react-native';

import { listVisibleTiles } from './projection';

/** Fills its parent, of `size` points, with the bundled tiles around `center`. */
const TileMap = ({ center, metersPerPoint, size }) =>
  listVisibleTiles(center, metersPerPoint, size).map(
    ({ key, source, frame }) => (
      <Image key={key} source={source} style={[styles.tile, frame]} />
    ),
  );

export default TileMap;

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
