import {useState} from 'react';
import {useCommand} from '@core/commands/useCommand';
import {useUpload} from '@core/files/useUpload';
import {useDevice} from '@core/runtime/Runtime';
import type {FileReading, ImportDefinition, ImportPreview} from '@domain/imports/defineImport';
import {useAction, useCommandResult} from '@shared/hooks';

/** A picked file and the choices about how to read it, up to the start of its import. */
export function useImportDraft(
  definition: ImportDefinition,
  onStarted: (importId: string) => void,
) {
  const device = useDevice();
  const upload = useUpload(definition.filePurpose);
  const startImport = useCommand(definition.start);
  const [picked, setPicked] = useState<{
    fileName: string;
    reading: FileReading;
    earlierPreview?: ImportPreview;
  } | null>(null);
  const answer = useCommandResult(definition.preview, picked?.reading ?? null);
  // The last preview stays on screen while the file is read again.
  const preview = answer.record ?? picked?.earlierPreview;

  const pick = useAction(async () => {
    const file = await device.pickSpreadsheet();
    if (file) {
      setPicked({fileName: file.name, reading: {fileId: (await upload(file)).id}});
    }
  });
  const start = useAction(async () => {
    if (picked) {
      onStarted((await startImport(picked.reading)).importId);
      setPicked(null);
    }
  });

  const mapping = picked?.reading.mapping ?? preview?.mapping ?? [];
  const choose = (choices: Partial<FileReading>) =>
    setPicked(
      picked && {...picked, reading: {...picked.reading, ...choices}, earlierPreview: preview},
    );

  /** A target that takes one column moves to the column that it is picked for. */
  function mapColumn(position: number, key: string | null) {
    const repeats = preview?.targets.find(target => target.key === key)?.repeats;
    const freed = mapping.map(each => (each === key && !repeats ? null : each));
    choose({mapping: freed.map((each, index) => (index === position ? key : each))});
  }

  return {picked, answer, preview, mapping, pick, start, choose, mapColumn};
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
