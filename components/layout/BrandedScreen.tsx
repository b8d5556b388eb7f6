import type { ReactElement, ReactNode } from 'react';
import { BrandMark } from '../BrandMark';
import { Body, Title } from '../text';
import { CenteredContent } from './CenteredContent';
import { PaddedStack, Stack } from './containers';
import { Screen } from './Screen';

interface Props {
  title: string;
  message: string;
  /** Stacked at the bottom of the screen. */
  buttons: ReactNode;
  children?: ReactNode;
}

/** A screen that shows no records: the mark, a title and a message. */
export function BrandedScreen({
  title,
  message,
  buttons,
  children,
}: Props): ReactElement {
  return (
    <Screen>
      <CenteredContent>
        <BrandMark />
        <Title role="heading">{title}</Title>
        <Body $align="center">{message}</Body>
        {children}
      </CenteredContent>
      <PaddedStack>
        <Stack>{buttons}</Stack>
      </PaddedStack>
    </Screen>
  );
}
