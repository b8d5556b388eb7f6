import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Columns } from '../../components/layout/Columns';
import { useServices } from '../../contexts/AppContext';
import { useGearApi } from '../../contexts/gear/useGearApi';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import type { GearPost } from '../../model/gear/gearPost';

interface Props {
  post: GearPost;
  onChange(): void;
}

export function OwnPostActions({ post, onChange }: Props): ReactElement {
  const { dialogs } = useServices();
  const gearApi = useGearApi();
  const { runAction, errorMessage } = useAsyncAction();

  const resolvePost = async (): Promise<void> => {
    await gearApi.resolvePost(post.id);
    onChange();
  };

  const deletePost = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this post?',
      message: 'Its replies go with it.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      await gearApi.deletePost(post.id);
      onChange();
    }
  };

  return (
    <>
      <Columns>
        {post.status === 'open' && (
          <Button
            label="Resolve"
            icon="check"
            variant="primary"
            onPress={() => runAction(resolvePost)}
          />
        )}
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => runAction(deletePost)}
        />
      </Columns>
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
    </>
  );
}
