import type { ComponentProps, ReactElement } from 'react';
import { Caption } from '../text';
import { useAnnouncement } from './useAnnouncement';

type Props = ComponentProps<typeof Caption> & { children: string };

/** A Caption that a screen reader speaks when it appears or changes. */
export function AlertCaption(props: Props): ReactElement {
  useAnnouncement(props.children);
  return <Caption role="alert" {...props} />;
}
