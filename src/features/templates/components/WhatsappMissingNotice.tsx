import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {useChannels} from '@features/channels/hooks/useChannels';
import {Button, Notice} from '@shared/components';
import {useWhatsappNumbers} from '../hooks/useWhatsappNumbers';
import {useTemplatesText} from '../locales';

/** Renders nothing while the channels load, or when a WhatsApp number is connected. */
export function WhatsappMissingNotice() {
  const t = useTemplatesText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {status} = useChannels();
  const numbers = useWhatsappNumbers();
  if (status !== 'ready' || numbers.length > 0) {
    return null;
  }
  return (
    <Notice tone="warning" text={t('refusals.whatsapp-not-connected')}>
      {can('admin.channels') && (
        <Button
          variant="outline"
          label={t('openChannels')}
          onPress={() => navigation.navigate('Channels')}
        />
      )}
    </Notice>
  );
}
