import type { ReactElement } from 'react';

import { setAccessLevel } from '../../../core/permissions/permission';
import type { BaseDefinition } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import type { ruleProducts } from '../../../i18n/en/items/rules/ruleProducts';
import type { UndoHandler } from '../../../store/changes/undoHandler';
import {
  defineFormPage,
  definePage,
  type Category,
  type WorkspacePage,
  type ZoneItem,
} from '../../shared';
import { RuleDetail } from './RuleDetail';
import { RuleForm } from './RuleForm';
import { RuleList, type RuleListParams } from './RuleList';
import type {
  BaseFormValues,
  RuleDetailParams,
  RuleFormDefinition,
  RuleFormParams,
  RuleProduct,
} from './ruleProduct';
import { createRuleUndoHandler } from './ruleUndo';

const t = getTranslator('ruleProducts');

interface RuleScreens {
  product: Pick<RuleProduct<BaseDefinition>, 'icon' | 'editPermission' | 'getListPath'>;
  List: (params: RuleListParams) => ReactElement;
  detailPage: WorkspacePage<RuleDetailParams>;
  formPage: WorkspacePage<RuleFormParams>;
  undoHandler: UndoHandler;
}

/** Binds the shared list, detail page and form to one product. */
export function defineRuleScreens<Definition extends BaseDefinition, Values extends BaseFormValues>(
  product: RuleProduct<Definition>,
  form: RuleFormDefinition<Definition, Values>,
): RuleScreens {
  const formPage = defineFormPage(`${product.id}RuleForm`, (params: RuleFormParams) => (
    <RuleForm {...params} product={product} form={form} />
  ));
  const detailPage = definePage(`${product.id}RuleDetail`, (params: RuleDetailParams) => (
    <RuleDetail {...params} product={product} formPage={formPage} />
  ));
  return {
    product,
    formPage,
    detailPage,
    undoHandler: createRuleUndoHandler(product),
    List: params => (
      <RuleList
        {...params}
        product={product}
        templates={form.templates}
        detailPage={detailPage}
        formPage={formPage}
      />
    ),
  };
}

/** The first of `screens` supplies the item's icon, permissions and first screen. */
export function defineRuleItem(
  key: keyof typeof ruleProducts.items,
  category: Category,
  ...screens: [RuleScreens, ...RuleScreens[]]
): ZoneItem {
  const [{ product, List }] = screens;
  return {
    key,
    category,
    type: 'zone',
    kind: 'view',
    title: t(`items.${key}.title`),
    description: t(`items.${key}.description`),
    keywords: t(`items.${key}.keywords`),
    icon: product.icon,
    requiredPermission: setAccessLevel(product.editPermission, 'read'),
    otherPermissions: [product.editPermission],
    getProbePath: ({ zoneId }) => product.getListPath(zoneId),
    Screen: List,
    pages: screens.flatMap(({ detailPage, formPage }) => [detailPage, formPage]),
    undoHandlers: screens.map(({ undoHandler }) => undoHandler),
  };
}
