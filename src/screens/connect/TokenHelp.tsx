import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import {
  Badge,
  Button,
  HStack,
  ListRow,
  NumberedSteps,
  RowGroup,
  Sheet,
  Text,
} from '../../components';
import { getPermissionName } from '../../core/permissions/permission';
import { TEMPLATE_PERMISSIONS, TOKEN_TEMPLATE_URL } from '../../core/token/tokenTemplateUrl';
import { useOpenUrl } from '../../hooks';
import { getTranslator } from '../../i18n';

const t = getTranslator('connect');
const tCommon = getTranslator('common');

export function TokenHelp(): ReactElement {
  const openUrl = useOpenUrl();
  const [isOpen, setIsOpen] = useState(false);

  function openTokenEditor(): void {
    setIsOpen(false);
    openUrl(TOKEN_TEMPLATE_URL);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('help.title')}
          subtitle={t('help.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('help.sheetTitle')}
        footer={
          <>
            <Button label={t('help.open')} icon={ExternalLink} onPress={openTokenEditor} />
            <Button label={tCommon('close')} variant="secondary" onPress={() => setIsOpen(false)} />
          </>
        }
      >
        <NumberedSteps steps={[t('help.openStep'), t('help.createStep'), t('help.pasteStep')]} />
        <HStack canWrap>
          {TEMPLATE_PERMISSIONS.map(({ permission }) => (
            <Badge key={permission} tone="accent" label={getPermissionName(permission)} />
          ))}
        </HStack>
        <Text variant="secondary" color="textMuted">
          {t('help.footnote')}
        </Text>
      </Sheet>
    </>
  );
}
