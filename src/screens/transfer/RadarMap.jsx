import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import CompactText from '../../components/CompactText';
import Avatar from '../../components/Avatar';
import { listVisibleTiles } from '../../components/map/projection';
import { useAdapters } from '../../hooks/useAdapters';
import { colors, radii, shadows, spacing } from '../../theme';
import { layOutMarkers, MARKER_SIZE, METERS_PER_POINT } from './radarLayout';
import RadarPulse from './RadarPulse';

const RING_RADII_METERS = [200, 100, 50];

/** A picture of the list: streets where tiles are bundled, range rings and holders. */
const RadarMap = ({ position, holders = [], isSearching = false }) => {
  const { t } = useTranslation();
  const { StreetMap } = useAdapters().views;
  const [size, setSize] = useState();
  const hasStreets =
    Boolean(position && size) &&
    listVisibleTiles(position, METERS_PER_POINT, size).length > 0;

  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View onLayout={handleLayout} style={styles.map}>
      <View
        accessible
        aria-label={t('radar.mapLabel')}
        role="img"
        style={styles.layers}
      >
        {hasStreets && (
          <StreetMap
            center={position}
            metersPerPoint={METERS_PER_POINT}
            size={size}
          />
        )}
        <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
          {RING_RADII_METERS.map(meters => (
            <Circle
              cx="50%"
              cy="50%"
              fill={colors.accent}
              fillOpacity={0.09}
              key={meters}
              r={meters / METERS_PER_POINT}
              stroke={colors.link}
              strokeOpacity={0.5}
            />
          ))}
        </Svg>
        {isSearching && (
          <RadarPulse radius={RING_RADII_METERS[0] / METERS_PER_POINT} />
        )}
        <View style={[styles.marker, styles.ownMarker]} />
        {layOutMarkers(holders).map(({ alias, x, y }, index) => (
          <View
            key={index}
            style={[
              styles.marker,
              { transform: [{ translateX: x }, { translateY: y }] },
            ]}
          >
            <Avatar name={alias} size={MARKER_SIZE} />
          </View>
        ))}
      </View>
      {hasStreets && (
        <CompactText
          align="right"
          color="label"
          style={styles.credit}
          variant="badge"
        >
          {t('radar.mapCredit')}
        </CompactText>
      )}
    </View>
  );
};

export default RadarMap;

const styles = StyleSheet.create({
  map: {
    backgroundColor: colors.mapLand,
    borderRadius: radii.hero,
    height: 300,
    overflow: 'hidden',
  },
  layers: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: {
    ...shadows.card,
    borderColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 3,
    position: 'absolute',
  },
  ownMarker: { backgroundColor: colors.primary, height: 22, width: 22 },
  credit: {
    bottom: spacing.xs,
    fontWeight: '400',
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
  },
});
