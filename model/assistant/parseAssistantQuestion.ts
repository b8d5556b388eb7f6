import type { AssistantQuery, QuestionContext } from './assistantQuery';
import { interpretQuestion } from './interpretQuestion';

/** Returns what `question` asks for. A question that is not wholly understood is `unsupported`. */
export function parseAssistantQuestion(
  question: string,
  context: QuestionContext,
): AssistantQuery {
  const result = interpretQuestion(question, context);
  if ('reason' in result) {
    return {
      metric: 'unsupported',
      from: null,
      to: null,
      category: null,
      venueName: null,
      musicianName: null,
    };
  }
  const { metric, from, to, category, venueName, musicianName } = result;
  return { metric, from, to, category, venueName, musicianName };
}
