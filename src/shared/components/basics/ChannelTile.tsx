import {Feather} from '@react-native-vector-icons/feather/static';
import {FontAwesome6} from '@react-native-vector-icons/fontawesome6/static';
import {StyleSheet, View} from 'react-native';
import type {ChannelType} from '@domain/channels/channelTypes';
import {channelColors, radius} from '../../constants';
import {useCommonText} from '../../locales';
import {tileSize} from './Tile';

const logos = {
  whatsapp: 'whatsapp',
  instagram: 'instagram',
  messenger: 'facebook-messenger',
  telegram: 'telegram',
} as const;
const glyphs = {webchat: 'globe', social_comments: 'message-square'} as const;

export function ChannelTile({type, size = tileSize}: {type: ChannelType; size?: number}) {
  const t = useCommonText();
  const look = {size: size * 0.55, color: channelColors.onBrand, 'aria-hidden': true};
  return (
    <View
      accessible
      role="img"
      aria-label={t(`channel.${type}`)}
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: (radius.tile * size) / tileSize,
          backgroundColor: channelColors[type],
        },
      ]}>
      {type === 'webchat' || type === 'social_comments' ? (
        <Feather name={glyphs[type]} {...look} />
      ) : (
        <FontAwesome6 iconStyle="brand" name={logos[type]} {...look} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
