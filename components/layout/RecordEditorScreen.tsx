import type { ReactElement, ReactNode } from 'react';
import type { RecordEditor } from '../../contexts/editing/useRecordEditor';
import type { EditableType } from '../../model/sync/recordTypes';
import { EditorScreen } from './EditorScreen';
import { SaveBar } from './SaveBar';

interface Props<Type extends EditableType> {
  editor: RecordEditor<Type>;
  /** Completes the title: "New Venue", "Edit Venue". */
  recordName: string;
  /** What deleting the record does. */
  deletionMessage: string;
  children: ReactNode;
}

/** The usual EditorScreen: Save at the bottom, and Delete for a saved record. */
export function RecordEditorScreen<Type extends EditableType>({
  editor,
  recordName,
  deletionMessage,
  children,
}: Props<Type>): ReactElement {
  const deletionQuestion = {
    title: `Delete this ${recordName.toLowerCase()}?`,
    message: deletionMessage,
  };
  return (
    <EditorScreen
      title={`${editor.isNew ? 'New' : 'Edit'} ${recordName}`}
      hasErrors={editor.hasErrors}
      onDelete={
        editor.isNew ? undefined : () => editor.deleteAndLeave(deletionQuestion)
      }
      footer={<SaveBar onSave={editor.saveAndLeave} />}
    >
      {children}
    </EditorScreen>
  );
}
