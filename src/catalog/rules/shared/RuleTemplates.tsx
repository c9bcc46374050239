import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';

import { ListRow, RowGroup, Sheet } from '../../../components';
import { ChangeRow, ChangeSection, type ChangeTarget } from '../../../containers';
import { useScopeNames } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { RuleTemplate, TemplateId } from './ruleProduct';

const t = getTranslator('rules');
const tProducts = getTranslator('ruleProducts');

interface TemplateProps extends ChangeTarget {
  templates: readonly RuleTemplate[];
  /** Receives no id for a rule from scratch. */
  onSelect: (templateId?: TemplateId) => void;
}

export function TemplateSection({ templates, onSelect, ...target }: TemplateProps): ReactElement {
  const { zoneName } = useScopeNames(target.scope);
  return (
    <ChangeSection title={t('templates.title')}>
      {templates.map(({ id, icon }) => (
        <ChangeRow
          key={id}
          {...target}
          icon={icon}
          title={tProducts(`templates.${id}.title`)}
          subtitle={tProducts(`templates.${id}.description`, { zoneName })}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChangeSection>
  );
}

export function TemplateSheet({
  isVisible,
  onClose,
  onSelect,
  ...sectionProps
}: TemplateProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const selection = useRef<{ templateId?: TemplateId }>(null);

  function selectTemplate(templateId?: TemplateId): void {
    selection.current = { templateId };
    onClose();
  }

  function handleHidden(): void {
    if (selection.current !== null) {
      onSelect(selection.current.templateId);
      selection.current = null;
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={handleHidden}
      title={t('form.newTitle')}
    >
      <RowGroup>
        <ListRow
          icon={Plus}
          title={t('templates.blank.title')}
          subtitle={t('templates.blank.description')}
          onPress={selectTemplate}
        />
      </RowGroup>
      <TemplateSection {...sectionProps} onSelect={selectTemplate} />
    </Sheet>
  );
}
