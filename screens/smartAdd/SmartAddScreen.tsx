import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MultilineTextField } from '../../components/inputs/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { formatCount } from '../../formatters/text';
import { MAX_SENTENCE_LENGTH } from '../../model/smartAdd/parseShowSentence';
import type { ScreenProps } from '../../navigation/routes';
import { ShowPreview } from './ShowPreview';
import { UnparsedParts } from './UnparsedParts';
import { useSmartAdd } from './useSmartAdd';

const TOO_LONG_MESSAGE = `That’s over ${formatCount(MAX_SENTENCE_LENGTH, 'character')}. Keep only the part about the show.`;

// A pasted message scrolls in its box, so that the preview stays in view.
const SentenceField = styled(MultilineTextField)`
  max-height: 160px;
`;

export function SmartAddScreen({
  navigation,
  route,
}: ScreenProps<'SmartAdd'>): ReactElement {
  const smartAdd = useSmartAdd(route.params.text);
  const { text, parsed, needsChoice } = smartAdd;
  const hasText = text.trim() !== '';
  const leaveScreen = useDiscardGuard(hasText);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const openShowEditor = (): void => {
    setIsSubmitted(true);
    if (!needsChoice && !parsed.error) {
      leaveScreen(() =>
        navigation.replace('ShowEdit', smartAdd.buildEditorParams()),
      );
    }
  };

  return (
    <EditorScreen
      title="Smart Add"
      hasErrors={isSubmitted && (needsChoice || parsed.error !== null)}
      footer={
        <ActionBar>
          <Button
            label="Continue"
            variant="primary"
            disabled={!hasText}
            onPress={openShowEditor}
          />
        </ActionBar>
      }
    >
      <SentenceField
        scrollEnabled
        label="Type or paste"
        placeholder="Fri 8pm at Blue Room w/ Dana"
        value={text}
        onChange={smartAdd.setText}
        error={parsed.error ? TOO_LONG_MESSAGE : undefined}
        autoCorrect={false}
        autoFocus={route.params.text === ''}
      />
      {!hasText && (
        <EmptyState
          icon="text-box-plus-outline"
          title="Say it your way"
          message="Give the date, time, venue, fee and players in any order, or paste a booker’s message."
        />
      )}
      {hasText && !parsed.error && (
        <>
          <UnparsedParts parts={parsed.unparsedParts} />
          <ShowPreview smartAdd={smartAdd} isSubmitted={isSubmitted} />
        </>
      )}
    </EditorScreen>
  );
}
