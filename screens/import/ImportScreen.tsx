import { useState, type ReactElement } from 'react';
import { ImportEditor, type ImportResult } from './ImportEditor';
import type { ImportFile } from './MappingStep';
import { StartStep } from './StartStep';

/** One route holds every step, because a parsed file is too large for route parameters. */
export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  const finishImport = (nextResult: ImportResult): void => {
    setResult(nextResult);
    setFile(null);
  };

  return file ? (
    <ImportEditor file={file} onImported={finishImport} />
  ) : (
    <StartStep
      result={result}
      onClearResult={() => setResult(null)}
      onOpenFile={setFile}
    />
  );
}
