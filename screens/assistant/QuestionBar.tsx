import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { TextBox } from '../../components/inputs/TextBox';
import { Fill, Row } from '../../components/layout/containers';
import type { Assistant } from '../../contexts/assistant/useAssistant';
import { MAX_QUESTION_LENGTH } from '../../model/assistant/assistantQuery';
import { SPACING } from '../../theme/metrics';

const Bar = styled(Row)`
  padding: ${SPACING.small}px ${SPACING.medium}px 12px;
`;

export function QuestionBar({
  assistant,
}: {
  assistant: Assistant;
}): ReactElement {
  const { question, setQuestion, askQuestion } = assistant;
  const isBlank = question.trim() === '';

  const submitQuestion = (): void => {
    Keyboard.dismiss();
    if (!isBlank) {
      askQuestion(question);
    }
  };

  return (
    <Bar>
      <Fill>
        <TextBox
          label="Your question"
          placeholder="Ask a question"
          value={question}
          onChange={setQuestion}
          onSubmitEditing={submitQuestion}
          selectTextOnFocus
          enterKeyHint="send"
          maxLength={MAX_QUESTION_LENGTH}
        />
      </Fill>
      <OutlinedIconButton
        icon="arrow-up"
        label="Ask"
        variant="primary"
        disabled={isBlank}
        onPress={submitQuestion}
      />
    </Bar>
  );
}
