type UrlListener = (url: string) => void;

/** The URLs that open the app. */
export interface IncomingLinks {
  /** Sets the one listener, and returns the function that removes it. */
  subscribe(listener: UrlListener): () => void;
}

export interface LinkBuffer extends IncomingLinks {
  deliverUrl(url: string): void;
}

/** Keeps the latest URL until there is a listener, so a link survives launch and sign-in. */
export function createLinkBuffer(): LinkBuffer {
  let currentListener: UrlListener | null = null;
  let pendingUrl: string | null = null;

  const deliverUrl = (url: string): void => {
    pendingUrl = currentListener ? null : url;
    currentListener?.(url);
  };

  return {
    deliverUrl,
    subscribe(listener) {
      currentListener = listener;
      if (pendingUrl !== null) {
        deliverUrl(pendingUrl);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
