import {useCommand} from '@core/commands/useCommand';
import {useUpload} from '@core/files/useUpload';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {setLogo, updateWorkspace} from '@domain/workspace/commands';
import {
  Button,
  Card,
  FormScreen,
  IconButton,
  Inline,
  Photo,
  Stack,
  Text,
  TextField,
  useToast,
} from '@shared/components';
import {useAction, useCommandAction, useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {ExportCard} from '../components/ExportCard';
import {RegionFields} from '../components/RegionFields';
import {useWorkspaceText} from '../locales';

export function WorkspaceDetailsScreen() {
  const t = useWorkspaceText();
  const common = useCommonText();
  const toast = useToast();
  const {workspace, member} = useMembership();
  const {name, country, currency, timeZone, language} = workspace;
  const form = useCommandForm(updateWorkspace, {
    defaults: {name, country, currency, timeZone, language},
    onDone: () => toast(common('saved')),
  });
  return (
    <FormScreen title={t('records.workspaces')} form={form}>
      <LogoCard fileId={workspace.logoFileId} />
      <Card>
        <TextField form={form} name="name" label={t('businessName')} kind="name" />
        <RegionFields form={form} currencyHint={t('currencyHint')} />
      </Card>
      {workspace.ownerId === member.uid && <ExportCard />}
    </FormScreen>
  );
}

function LogoCard({fileId}: {fileId: string | null}) {
  const t = useWorkspaceText();
  const common = useCommonText();
  const {pickPhoto} = useDevice();
  const upload = useUpload('logo');
  const save = useCommand(setLogo);
  const clear = useCommandAction(setLogo);
  const choose = useAction(async () => {
    const photo = await pickPhoto('library');
    return photo && save({fileId: (await upload(photo)).id});
  });
  return (
    <Card>
      <Inline gap="md">
        <Photo fileId={fileId} />
        <Stack grow gap="none">
          <Text variant="rowTitle">{t('fields.logoFileId')}</Text>
          <Text variant="meta" color="secondary">
            {t('logoHint')}
          </Text>
        </Stack>
        <Button
          variant="tinted"
          label={common('choose')}
          isBusy={choose.isBusy}
          onPress={choose.run}
        />
        {fileId !== null && (
          <IconButton
            icon="trash-2"
            color="secondary"
            label={common('remove')}
            onPress={() => clear.run({fileId: null})}
          />
        )}
      </Inline>
    </Card>
  );
}
