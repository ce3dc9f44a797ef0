import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted } from '@/components/requests/wording';
import { Fab } from '@/components/ui/Fab';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type Category, openCategories } from '@/domain/organization/organization';
import { moneyText } from '@/lib/format';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { newId } from '@/lib/new-id';
import { useOrganization } from '@/lib/stores/session';

import { CategoryDialog } from './CategoryDialog';
import { RenameDialog } from './RenameDialog';

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const organization = useOrganization();
  const [renaming, setRenaming] = useState(false);
  const [editing, setEditing] = useState<Category | null>(null);
  const archived = organization.categories.filter((category) => category.archived);

  function addCategory(): void {
    setEditing({ id: newId(), name: '', ledgerCode: '', limitMinor: null, archived: false });
  }

  function renderCategoryRow(category: Category): ReactElement {
    const { ledgerCode, limitMinor } = category;
    const subtitle = dotted(
      ledgerCode !== '' && t('admin.category.coded', { code: ledgerCode }),
      limitMinor !== null &&
        t('admin.category.limited', { amount: moneyText(limitMinor, organization.currency) }),
    );
    return (
      <ListRow
        key={category.id}
        icon={category.archived ? Archive : Tag}
        tone={category.archived ? 'grey' : 'gold'}
        title={category.name}
        subtitle={subtitle}
        onPress={() => setEditing(category)}
      />
    );
  }

  return (
    <Screen
      title={t('admin.organization.title')}
      onBack={goBack}
      fab={<Fab icon={Plus} label={t('admin.category.add')} onPress={addCategory} />}
    >
      <RowGroup>
        <ListRow
          icon={Building}
          tone="navy"
          title={organization.name}
          subtitle={t('admin.organization.rename')}
          onPress={() => setRenaming(true)}
        />
        <ListRow
          icon={Coins}
          tone="navy"
          title={organization.currency}
          subtitle={t('admin.organization.currency')}
        />
      </RowGroup>
      <Section title={t('admin.organization.categories')}>
        <RowGroup>{openCategories(organization).map(renderCategoryRow)}</RowGroup>
      </Section>
      {archived.length > 0 && (
        <Section title={t('admin.category.archived')}>
          <RowGroup>{archived.map(renderCategoryRow)}</RowGroup>
        </Section>
      )}
      {renaming && <RenameDialog onClose={() => setRenaming(false)} />}
      {editing && <CategoryDialog category={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
