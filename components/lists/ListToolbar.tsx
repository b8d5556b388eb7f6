import type { ReactElement, ReactNode } from 'react';
import { SearchBox } from '../inputs/SearchBox';
import { Fill, Row } from '../layout/containers';

interface Props {
  searchLabel: string;
  query: string;
  onQueryChange(query: string): void;
  /** OutlinedIconButtons for filter, sort and add. */
  children?: ReactNode;
}

export function ListToolbar({
  searchLabel,
  query,
  onQueryChange,
  children,
}: Props): ReactElement {
  return (
    <Row>
      <Fill>
        <SearchBox label={searchLabel} value={query} onChange={onQueryChange} />
      </Fill>
      {children}
    </Row>
  );
}
