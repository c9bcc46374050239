import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { getTranslator } from '../i18n';

const t = getTranslator('errors');

/** Returns a function that opens a web page in the device's browser. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast(t('browserUnavailable'), 'failure'));
  };
}
