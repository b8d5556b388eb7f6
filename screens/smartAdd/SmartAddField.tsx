import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { TextBox } from '../../components/inputs/TextBox';
import { Fill, Row } from '../../components/layout/containers';

export function SmartAddField(): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  const openPreview = (): void => {
    Keyboard.dismiss();
    navigation.navigate('SmartAdd', { text });
    setText('');
  };

  return (
    <Row>
      <Fill>
        <TextBox
          label="Smart Add"
          placeholder="Fri 8pm at Blue Room"
          value={text}
          onChange={setText}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={openPreview}
        />
      </Fill>
      <OutlinedIconButton
        icon="plus"
        label="Preview show"
        onPress={openPreview}
      />
    </Row>
  );
}
