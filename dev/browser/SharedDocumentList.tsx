import type { ReactElement } from 'react';
import type { SharedDocument } from '../../services/device/Sharing';

function openDocument({ format, content }: SharedDocument): void {
  const type = `${format === 'pdf' ? 'text/html' : 'text/plain'};charset=utf-8`;
  window.open(URL.createObjectURL(new Blob([content], { type })));
}

/** The documents that reached the fake share sheet. A PDF opens as the HTML that a phone would print. */
export function SharedDocumentList({
  documents,
}: {
  documents: SharedDocument[];
}): ReactElement {
  return (
    <>
      {documents.map((sharedDocument, index) => (
        <button key={index} onClick={() => openDocument(sharedDocument)}>
          Open {sharedDocument.name}.{sharedDocument.format}
        </button>
      ))}
    </>
  );
}
