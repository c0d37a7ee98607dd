import {useCommand} from '@core/commands/useCommand';
import {useDevice} from '@core/runtime/Runtime';
import {exportWorkspace} from '@domain/workspace/commands';
import {Button, Card, Text} from '@shared/components';
import {useAction} from '@shared/hooks';
import {useWorkspaceText} from '../locales';

export function ExportCard() {
  const t = useWorkspaceText();
  const {shareFile} = useDevice();
  const makeExport = useCommand(exportWorkspace);
  const {run, isBusy} = useAction(async () => shareFile(await makeExport({})));
  return (
    <Card>
      <Text color="secondary">{t('export.hint')}</Text>
      <Button
        variant="tinted"
        icon="download"
        label={t('export.action')}
        isBusy={isBusy}
        onPress={run}
      />
    </Card>
  );
}
