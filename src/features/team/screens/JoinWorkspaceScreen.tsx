import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useAccount} from '@core/session/Account';
import {joinWorkspace} from '@domain/team/commands';
import {Card, Screen, ScrollBody, Submit, Text, TextField} from '@shared/components';
import {useForm} from '@shared/hooks';
import {useTeamText} from '../locales';

const codeOnly = joinWorkspace.input.pick({code: true});

export function JoinWorkspaceScreen({route}: ScreenProps<'JoinWorkspace'>) {
  const t = useTeamText();
  const {name: displayName, selectWorkspace} = useAccount();
  const join = useCommand(joinWorkspace);
  const form = useForm(codeOnly, ({code}) => join({code, displayName}), {
    defaults: {code: route.params?.code ?? ''},
    onDone: ({workspaceId}) => selectWorkspace(workspaceId),
  });
  return (
    <Screen title={t('join.title')}>
      <ScrollBody>
        <Card>
          <Text color="secondary">{t('join.hint')}</Text>
          <TextField
            form={form}
            name="code"
            label={t('join.code')}
            kind="code"
            autoComplete="one-time-code"
            isLast
          />
          <Submit form={form} submitLabel={t('join.submit')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
