import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {identityProviders} from '@core/device/Device';
import type {ScreenProps} from '@core/features/screens';
import {useRuntime} from '@core/runtime/Runtime';
import {passwordSignIn} from '@domain/account/credentials';
import {Button, Card, Logo, ScrollBody, Stack, Submit, Text, TextField} from '@shared/components';
import {radius} from '@shared/constants';
import {useForm} from '@shared/hooks';
import {EmailField} from '../components/EmailField';
import {ProviderButton} from '../components/ProviderButton';
import {useAccountText} from '../locales';
import {signInWithPassword} from '../services/signIn';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const t = useAccountText();
  const {auth} = useRuntime();
  const form = useForm(passwordSignIn, values => signInWithPassword(auth, values), {
    defaults: {email: '', password: ''},
  });

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <Stack gap="xl" style={styles.column}>
          <Stack gap="sm" style={styles.welcome}>
            <Logo />
            <Text variant="greeting" role="heading">
              Hilanda
            </Text>
            <Text color="secondary" align="center">
              {t('tagline')}
            </Text>
          </Stack>
          <Card style={styles.card}>
            <EmailField form={form} name="email" />
            <TextField
              form={form}
              name="password"
              label={t('password')}
              kind="secret"
              autoComplete="current-password"
              isLast
            />
            <Submit form={form} submitLabel={t('signIn')} />
            <Button
              variant="plain"
              label={t('forgot')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
          </Card>
          <Stack>
            {identityProviders.map(provider => (
              <ProviderButton key={provider} provider={provider} />
            ))}
            <Button
              variant="plain"
              label={t('newHere')}
              onPress={() => navigation.navigate('CreateAccount')}
            />
            <Button
              variant="plain"
              label={t('privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Stack>
        </Stack>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  welcome: {alignItems: 'center'},
  card: {borderRadius: radius.sheet},
});
