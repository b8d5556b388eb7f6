import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { ActionBar } from './ActionBar';

/** The footer of a form whose only action is Save. */
export function SaveBar({ onSave }: { onSave(): unknown }): ReactElement {
  return (
    <ActionBar>
      <Button label="Save" variant="primary" onPress={onSave} />
    </ActionBar>
  );
}
