import { useState, type ReactElement } from 'react';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useImportWriter } from '../../contexts/import/useImportWriter';
import { guessMapping } from '../../model/import/importMapping';
import type {
  ImportCandidate,
  ImportPreview,
} from '../../model/import/importPreview';
import { MappingStep, type ImportFile } from './MappingStep';
import { PreviewStep } from './preview/PreviewStep';

export interface ImportResult {
  savedCount: number;
  unsavedCount: number;
}

interface Props {
  file: ImportFile;
  onImported(result: ImportResult): void;
}

export function ImportEditor({ file, onImported }: Props): ReactElement {
  const [mapping, setMapping] = useState(() => guessMapping(file.table));
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const { saveImport, progressFraction } = useImportWriter();
  // A save that has started continues after the screen closes, so nothing is left to discard.
  useDiscardGuard(progressFraction === null);

  const importCandidates = async (
    candidates: ImportCandidate[],
  ): Promise<void> => {
    const savedCount = await saveImport(candidates);
    if (savedCount > 0) {
      onImported({ savedCount, unsavedCount: candidates.length - savedCount });
    }
  };

  return preview ? (
    <PreviewStep
      preview={preview}
      progressFraction={progressFraction}
      onBack={() => setPreview(null)}
      onImport={importCandidates}
    />
  ) : (
    <MappingStep
      file={file}
      mapping={mapping}
      onChange={setMapping}
      onPreview={setPreview}
    />
  );
}
