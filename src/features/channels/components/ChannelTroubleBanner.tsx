import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {Button, Notice} from '@shared/components';
import {space} from '@shared/constants';
import {useCommonText} from '@shared/locales';
import {useChannels} from '../hooks/useChannels';
import {useChannelsText} from '../locales';

export function ChannelTroubleBanner() {
  const t = useChannelsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const troubled = useChannels().rows.filter(({status}) => status === 'error');
  const [first] = troubled;
  return (
    first && (
      <View style={styles.banner}>
        <Notice
          tone="error"
          text={t('trouble', {
            count: troubled.length,
            name: `${common(`channel.${first.type}`)} (${first.address})`,
          })}>
          <Button
            variant="outline"
            label={t('fix')}
            onPress={() =>
              troubled.length > 1
                ? navigation.navigate('Channels')
                : navigation.navigate('Channel', {channelId: first.id})
            }
          />
        </Notice>
      </View>
    )
  );
}

const styles = StyleSheet.create({banner: {paddingHorizontal: space.lg, paddingTop: space.md}});
