import { useRef, useState } from 'react';
import type { AssistantReply } from '../../model/assistant/assistantReply';
import { getUserMessage } from '../../model/common/UserFacingError';
import { hasErrorCode } from '../../services/api/ApiClient';
import { requestAnswer } from '../../services/api/assistantApi';
import { useAccount } from '../AccountContext';
import { useServices } from '../AppContext';

export type AssistantResult =
  | { status: 'idle' | 'loading' | 'offline' }
  | { status: 'failed'; errorMessage: string }
  | (AssistantReply & {
      question: string;
      /** The changes on this device that the server lacked when it answered. */
      unsentCount: number;
    });

export interface Assistant {
  question: string;
  setQuestion(question: string): void;
  result: AssistantResult;
  askQuestion(question: string): Promise<void>;
}

export function useAssistant(): Assistant {
  const { api, recordStore, requestSync } = useAccount();
  const { clock } = useServices();
  const [question, setQuestion] = useState('');
  const [result, setResult] = useState<AssistantResult>({ status: 'idle' });
  const requestCountRef = useRef(0);

  const loadResult = async (text: string): Promise<AssistantResult> => {
    // The sync gives the server this device's changes, and this device the records that the answer links to.
    await requestSync();
    const { connectionStatus, unsentCount } = recordStore.getState();
    if (connectionStatus === 'offline') {
      return { status: 'offline' };
    }
    try {
      return {
        ...(await requestAnswer(api, text, clock.getTimeZone())),
        question: text,
        unsentCount,
      };
    } catch (error) {
      return hasErrorCode(error, 'offline')
        ? { status: 'offline' }
        : { status: 'failed', errorMessage: getUserMessage(error) };
    }
  };

  return {
    question,
    result,
    setQuestion(text) {
      setQuestion(text);
      if (text === '') {
        requestCountRef.current++;
        setResult({ status: 'idle' });
      }
    },
    async askQuestion(text) {
      const requestNumber = ++requestCountRef.current;
      setQuestion(text);
      setResult({ status: 'loading' });
      const nextResult = await loadResult(text);
      if (requestNumber === requestCountRef.current) {
        setResult(nextResult);
      }
    },
  };
}
