import type { FilePicker, PickedFile } from '../../services/device/FilePicker';
import { createChoiceControl, type ControllableFake } from './FakeControl';
import { SAMPLE_CSV_FILES } from './sampleCsvFiles';

type SampleName = keyof typeof SAMPLE_CSV_FILES;

export interface FakeFilePicker extends FilePicker, ControllableFake {
  /** Makes later picks return `file` in place of a sample. Null is a cancelled pick. */
  setFile(file: PickedFile | null): void;
  setText(text: string): void;
}

function buildFile(name: string, text: string): PickedFile {
  return {
    name,
    sizeBytes: new TextEncoder().encode(text).length,
    readText: async () => text,
  };
}

export function createFakeFilePicker(): FakeFilePicker {
  const sampleName = createChoiceControl(
    'File to import',
    Object.keys(SAMPLE_CSV_FILES) as SampleName[],
  );
  let customFile: PickedFile | null | undefined;
  return {
    controls: [sampleName],
    setFile(file) {
      customFile = file;
    },
    setText(text) {
      customFile = buildFile('entries.csv', text);
    },
    async pickCsvFile() {
      const name = sampleName.getValue();
      return customFile === undefined
        ? buildFile(name, SAMPLE_CSV_FILES[name])
        : customFile;
    },
  };
}
