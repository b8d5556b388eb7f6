import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { SidePanel } from '../../components/layout/SidePanel';
import { useAssistant } from '../../contexts/assistant/useAssistant';
import { QuestionBar } from './QuestionBar';
import { ResultView } from './ResultView';

/** Opens the assistant. The panel hides while a linked record covers the tab, and returns with its answer. */
export function AssistantButton(): ReactElement {
  const assistant = useAssistant();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="message-question-outline"
        label="Assistant"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && (
        <SidePanel title="Assistant" onClose={() => setIsOpen(false)}>
          <ResultView assistant={assistant} />
          <QuestionBar assistant={assistant} />
        </SidePanel>
      )}
    </>
  );
}
