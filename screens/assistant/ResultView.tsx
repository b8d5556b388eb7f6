import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LoadingList } from '../../components/feedback/LoadingList';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { PaddedStack } from '../../components/layout/containers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import type { Assistant } from '../../contexts/assistant/useAssistant';
import { EXAMPLE_QUESTIONS } from '../../model/assistant/exampleQuestions';
import { AnswerList } from './AnswerList';

export function ResultView({
  assistant,
}: {
  assistant: Assistant;
}): ReactElement {
  const { question, result, setQuestion, askQuestion } = assistant;

  // Records may have been edited while the panel was hidden, so it asks again when it reappears.
  const refreshAnswer = useEffectEvent(() => {
    if (result.status === 'answered') {
      askQuestion(result.question);
    }
  });
  useEffect(() => refreshAnswer(), []);

  if (result.status === 'answered') {
    return <AnswerList answer={result} onClear={() => setQuestion('')} />;
  }
  return (
    <ScrollContent>
      {result.status === 'loading' && <LoadingList rowCount={3} />}
      {(result.status === 'offline' || result.status === 'failed') && (
        <PaddedStack>
          {result.status === 'failed' ? (
            <StatusMessage
              tone="error"
              title="Couldn’t get an answer"
              detail={result.errorMessage}
            />
          ) : (
            <StatusMessage
              tone="warning"
              title="The assistant needs a connection"
              detail="Your question is still here. Try again when you have signal."
            />
          )}
          <Button label="Try again" onPress={() => askQuestion(question)} />
        </PaddedStack>
      )}
      {result.status === 'refused' && (
        <PaddedStack>
          <StatusMessage
            tone="info"
            title={result.title}
            detail={result.detail}
          />
        </PaddedStack>
      )}
      {(result.status === 'idle' || result.status === 'refused') && (
        <>
          <SectionHeader title="Try asking" />
          {EXAMPLE_QUESTIONS.map(example => (
            <ListRow
              key={example}
              title={example}
              onPress={() => askQuestion(example)}
            />
          ))}
        </>
      )}
    </ScrollContent>
  );
}
