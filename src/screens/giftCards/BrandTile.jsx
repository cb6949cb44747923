import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { colors, radii } from '../../theme';
import { getLuminance } from '../../theme/luminance';
import { getArtwork } from './brandArtwork';

// Above this, dark text has more contrast on the brand's colour than white.
const LIGHT_COLOR_LUMINANCE = 0.2;
const MAX_WORDMARK_SIZE = 100;
// The font size times the character count that fills the tile's width.
const WORDMARK_CAPACITY = 1150;

/** A brand's card face. It is a picture, so the name must also appear as text. */
const BrandTile = ({ brandId, name, category, color, style }) => {
  const { backdrop, emblem } = getArtwork(brandId, category);
  const isLight = getLuminance(color) > LIGHT_COLOR_LUMINANCE;
  const foreground = isLight ? colors.text : colors.textOnDark;

  return (
    <View aria-hidden style={[styles.tile, style]}>
      <Svg height="100%" viewBox="0 0 800 500" width="100%">
        <Rect fill={color} height={500} width={800} />
        <G transform="scale(5)">
          <Path
            d={backdrop}
            fill={isLight ? colors.card : colors.text}
            opacity={0.2}
          />
          <Path d={emblem} fill={foreground} fillRule="evenodd" opacity={0.9} />
          <Rect
            fill={foreground}
            height={3}
            rx={1.5}
            width={16}
            x={12}
            y={14}
          />
        </G>
        <Text
          fill={foreground}
          fontFamily="sans-serif"
          fontSize={Math.min(
            MAX_WORDMARK_SIZE,
            WORDMARK_CAPACITY / name.length,
          )}
          fontWeight="800"
          x={60}
          y={432}
        >
          {name}
        </Text>
      </Svg>
    </View>
  );
};

export default BrandTile;

const styles = StyleSheet.create({
  tile: { aspectRatio: 1.6, borderRadius: radii.button, overflow: 'hidden' },
});
