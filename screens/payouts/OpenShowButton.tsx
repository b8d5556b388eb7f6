import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useRecord } from '../../contexts/AccountContext';

/** Renders nothing when the show was deleted or is no longer shared with the user. */
export function OpenShowButton({
  showId,
}: {
  showId: string | null;
}): ReactElement | null {
  const navigation = useNavigation();
  const show = useRecord('show', showId);
  if (!show) {
    return null;
  }
  return (
    <Button
      label="Open show"
      variant="muted"
      onPress={() => navigation.navigate('ShowDetail', { showId: show.id })}
    />
  );
}
