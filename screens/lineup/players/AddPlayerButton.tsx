import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import type { RosterKey } from '../../../contexts/lineup/useRoster';

export function AddPlayerButton({
  rosterKey,
}: {
  rosterKey: RosterKey;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Add player"
      variant="primary"
      onPress={() => navigation.navigate('PlayerPicker', { rosterKey })}
    />
  );
}
