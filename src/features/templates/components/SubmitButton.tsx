import {Button, PickerSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {useWhatsappNumbers} from '../hooks/useWhatsappNumbers';
import {useTemplatesText} from '../locales';
import {WhatsappMissingNotice} from './WhatsappMissingNotice';

interface Props {
  variant?: 'primary' | 'outline';
  isBusy: boolean;
  onSubmit(channelId: string): unknown;
}

/** Opens a picker for the WhatsApp number only when more than one is connected. */
export function SubmitButton({variant, isBusy, onSubmit}: Props) {
  const t = useTemplatesText();
  const numbers = useWhatsappNumbers();
  const picker = useDisclosure();
  const [firstNumber] = numbers;
  if (!firstNumber) {
    return <WhatsappMissingNotice />;
  }
  return (
    <>
      <Button
        variant={variant}
        label={t('submit')}
        isBusy={isBusy}
        onPress={numbers.length > 1 ? picker.open : () => onSubmit(firstNumber.value)}
      />
      {picker.isOpen && (
        <PickerSheet
          title={t('number')}
          options={numbers}
          onPick={onSubmit}
          onClose={picker.close}
        />
      )}
    </>
  );
}
