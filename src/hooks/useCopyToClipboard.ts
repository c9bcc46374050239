import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { getTranslator } from '../i18n';

const t = getTranslator('common');

export function useCopyToClipboard(): (text: string) => void {
  const { clipboard } = useServices();
  const showToast = useToast();
  return text => {
    clipboard.setText(text);
    showToast(t('copied'));
  };
}
