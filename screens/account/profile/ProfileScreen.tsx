import type { ReactElement } from 'react';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { SaveBar } from '../../../components/layout/SaveBar';
import { Caption } from '../../../components/text';
import { PayHandleFields } from '../../payouts/PayHandleFields';
import { ProfileFields } from './ProfileFields';
import { useProfileEditor } from './useProfileEditor';

export function ProfileScreen(): ReactElement {
  const editor = useProfileEditor();
  return (
    <EditorScreen
      title="Profile"
      hasErrors={editor.hasErrors}
      footer={<SaveBar onSave={editor.saveAndLeave} />}
    >
      <ProfileFields editor={editor} />
      <PayHandleFields {...editor.bindField('payHandles')} />
      <Caption>
        Only someone who pays you for a show that you confirmed sees these two.
      </Caption>
    </EditorScreen>
  );
}
