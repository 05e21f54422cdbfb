import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { KIT_TEMPLATES, type KitTemplate } from '@/constants/kitTemplates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { createKit } from '@/operations/kits/editKit';

import { TemplateCard } from '../components/TemplateCard';
import { promptKitTitle } from '../kitDialogs';

export function NewKitScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeProfile } = useProfiles();
  const { runExclusively } = useExclusiveAction<'create'>();

  function startKit(template?: KitTemplate) {
    return runExclusively('create', async () => {
      // The screen still takes taps while it slides away.
      if (!navigation.isFocused()) return;
      const title = template ? t(`kits.templates.${template.id}`) : await promptKitTitle();
      if (!title) return;
      const kit = await createKit(activeProfile.id, title, template);
      navigation.replace('kit', { kitId: kit.id });
    });
  }

  return (
    <Screen header={<Header title={t('kits.new')} subtitle={t('kits.newSubtitle')} />}>
      <Card isList>
        <ListRow
          hasChevron
          title={t('kits.blank.title')}
          subtitle={t('kits.blank.subtitle')}
          leading={<IconTile name="clipboard-edit-outline" />}
          onPress={startKit}
        />
      </Card>
      {KIT_TEMPLATES.map((template) => (
        <TemplateCard key={template.id} template={template} onPress={() => startKit(template)} />
      ))}
      <Notice message={`${t('kits.independent')} ${t('common.checkRules')}`} />
    </Screen>
  );
}
