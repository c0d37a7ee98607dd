import {updateProfile} from 'firebase/auth';
import type {ScreenProps} from '@core/features/screens';
import {useLanguage} from '@core/i18n/defineTexts';
import {useAccount} from '@core/session/Account';
import {useMembership} from '@core/session/Membership';
import {renameSelf} from '@domain/team/commands';
import {appearances} from '@domain/workspace/profile';
import {SignOutRow} from '@features/account/components/SignOutRow';
import {
  FormSheet,
  Group,
  GroupRow,
  PickerRow,
  Screen,
  ScrollBody,
  TextField,
} from '@shared/components';
import {useCommandForm, useDisclosure} from '@shared/hooks';
import {languageOptions, useCommonText} from '@shared/locales';
import {WorkspaceSwitcher} from '../components/WorkspaceSwitcher';
import {useSettingsText} from '../locales';

export function PreferencesScreen({navigation}: ScreenProps<'Preferences'>) {
  const t = useSettingsText();
  const common = useCommonText();
  const language = useLanguage();
  const {member} = useMembership();
  const {
    user,
    preferences: {appearance = 'system'},
    setPreferences,
  } = useAccount();
  const nameSheet = useDisclosure();

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <Group title={t('profile')}>
          <GroupRow
            icon="user"
            label={common('fields.name')}
            value={member.displayName}
            onPress={nameSheet.open}
          />
          <GroupRow icon="mail" label={common('fields.email')} value={user.email ?? undefined} />
          <PickerRow
            icon="globe"
            label={t('language')}
            options={languageOptions}
            selected={language}
            onPick={picked => setPreferences({language: picked})}
          />
          <PickerRow
            icon="moon"
            label={t('appearance')}
            options={appearances.map(value => ({value, label: t(`appearances.${value}`)}))}
            selected={appearance}
            onPick={picked => setPreferences({appearance: picked})}
          />
        </Group>
        <WorkspaceSwitcher />
        <Group>
          <GroupRow
            icon="lock"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <GroupRow
            icon="trash-2"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Group>
        <SignOutRow />
      </ScrollBody>
      {nameSheet.isOpen && <NameSheet onClose={nameSheet.close} />}
    </Screen>
  );
}

function NameSheet({onClose}: {onClose(): void}) {
  const t = useSettingsText();
  const common = useCommonText();
  const {user} = useAccount();
  const form = useCommandForm(renameSelf, {
    defaults: {displayName: useMembership().member.displayName},
    onDone(_result, profile) {
      onClose();
      // For the next workspace that they join.
      updateProfile(user, profile).catch(console.warn);
    },
  });
  return (
    <FormSheet title={t('profile')} form={form} onClose={onClose}>
      <TextField form={form} name="displayName" label={common('fields.name')} kind="name" isLast />
    </FormSheet>
  );
}
