import { useServices } from './AppContext';

/** Returns a function that opens `url` in the browser, or displays it if that fails. */
export function useOpenWebPage(): (url: string) => Promise<void> {
  const { dialogs, links } = useServices();
  return url =>
    links.openUrl(url).catch(() =>
      dialogs.showAlert({
        title: 'Open this page in a browser',
        message: url,
      }),
    );
}
