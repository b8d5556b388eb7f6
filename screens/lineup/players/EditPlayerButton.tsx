import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import type {
  RosterKey,
  RosterMember,
} from '../../../contexts/lineup/useRoster';

interface Props {
  rosterKey: RosterKey;
  member: RosterMember;
}

export function EditPlayerButton({ rosterKey, member }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit"
      accessibilityLabel={`Edit ${member.name}`}
      onPress={() =>
        navigation.navigate('PlayerEdit', { rosterKey, memberId: member.id })
      }
    />
  );
}
