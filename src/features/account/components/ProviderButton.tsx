import {FontAwesome6} from '@react-native-vector-icons/fontawesome6/static';
import type {IdentityProvider} from '@core/device/Device';
import {useRuntime} from '@core/runtime/Runtime';
import {Button} from '@shared/components';
import {useAction} from '@shared/hooks';
import {usePalette} from '@shared/theme/theme';
import {useAccountText} from '../locales';
import {signInWithProvider} from '../services/signIn';

export function ProviderButton({provider}: {provider: IdentityProvider}) {
  const t = useAccountText();
  const runtime = useRuntime();
  const {run, isBusy} = useAction(() => signInWithProvider(runtime, provider));
  const logo = (
    <FontAwesome6
      iconStyle="brand"
      name={provider}
      size={18}
      color={usePalette().text}
      aria-hidden
    />
  );
  return (
    <Button
      variant="outline"
      icon={logo}
      label={t(`continueWith.${provider}`)}
      isBusy={isBusy}
      onPress={run}
    />
  );
}
