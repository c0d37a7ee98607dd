import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useFileUrl} from '@core/files/useFileUrl';
import {radius} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {Icon, type Glyph} from './Icon';
import {tileSize} from './Tile';

interface Props {
  fileId: string | null | undefined;
  /** Leave out where the text beside it says the same. */
  label?: string;
  quality?: 'thumbnail' | 'full';
  resizeMode?: 'cover' | 'contain';
  /** Shown without a photo, and while one loads. */
  icon?: Glyph;
  /** The size of a row's tile unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** A stored photo, cropped to fill its frame unless `resizeMode` is `contain`. */
export function Photo({
  fileId,
  label,
  quality = 'thumbnail',
  resizeMode = 'cover',
  icon = 'image',
  style,
}: Props) {
  const styles = useStyles();
  const uri = useFileUrl(fileId, quality);
  return (
    <View aria-hidden={!label} style={[styles.frame, style ?? styles.tile]}>
      <Icon name={icon} color="placeholder" />
      {uri && (
        <Image
          source={{uri}}
          resizeMode={resizeMode}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.secondaryTint,
  },
  tile: {width: tileSize, height: tileSize},
}));
