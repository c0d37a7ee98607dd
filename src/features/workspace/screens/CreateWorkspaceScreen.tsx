import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useLanguage} from '@core/i18n/defineTexts';
import {useDevice} from '@core/runtime/Runtime';
import {useAccount} from '@core/session/Account';
import {createWorkspace, workspaceDetails} from '@domain/workspace/commands';
import {SignOutRow} from '@features/account/components/SignOutRow';
import {VerifyEmailNotice} from '@features/account/components/VerifyEmailNotice';
import {
  Button,
  Card,
  Group,
  GroupRow,
  Screen,
  ScrollBody,
  Submit,
  Text,
  TextField,
} from '@shared/components';
import {useForm} from '@shared/hooks';
import {RegionFields} from '../components/RegionFields';
import {useWorkspaceText} from '../locales';
import {regionDefaults} from '../services/regions';

export function CreateWorkspaceScreen({navigation}: ScreenProps<'CreateWorkspace'>) {
  const t = useWorkspaceText();
  const {name: ownerName, memberships, selectWorkspace} = useAccount();
  const create = useCommand(createWorkspace);
  const form = useForm(workspaceDetails, details => create({...details, ownerName}), {
    defaults: {name: '', language: useLanguage(), ...regionDefaults(useDevice().region())},
    onDone: ({workspaceId}) => selectWorkspace(workspaceId),
  });

  return (
    <Screen
      title={t('create.title')}
      footer={<Submit form={form} submitLabel={t('create.submit')} />}>
      <ScrollBody>
        <Text color="secondary">{t('create.hint')}</Text>
        <Card>
          <TextField form={form} name="name" label={t('businessName')} kind="name" />
          <RegionFields form={form} />
        </Card>
        <Group>
          <GroupRow
            icon="log-in"
            label={t('haveInvite')}
            onPress={() => navigation.navigate('JoinWorkspace')}
          />
        </Group>
        <VerifyEmailNotice />
        {memberships.length === 0 && (
          <>
            <SignOutRow />
            <Button
              variant="plain"
              label={t('deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
