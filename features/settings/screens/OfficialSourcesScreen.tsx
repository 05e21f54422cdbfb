import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import type { IconName } from '@/constants/icons';
import {
  getOfficialUrl,
  OFFICIAL_SOURCES,
  type OfficialSourceGroup,
  type OfficialSourceId,
} from '@/constants/officialSources';
import { useServices } from '@/hooks/useServices';

import { RowGroup } from '../components/RowGroup';

const SOURCE_IDS = Object.keys(OFFICIAL_SOURCES) as OfficialSourceId[];
const GROUPS: { group: OfficialSourceGroup; icon: IconName }[] = [
  { group: 'jobs', icon: 'briefcase-outline' },
  { group: 'admissions', icon: 'school-outline' },
  { group: 'documents', icon: 'card-account-details-outline' },
];

export function OfficialSourcesScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen
      header={
        <Header title={t('settings.sources.title')} subtitle={t('settings.sources.subtitle')} />
      }
    >
      <Notice
        tone="warning"
        title={t('settings.sources.rulesChange')}
        message={t('common.checkRules')}
      />
      {GROUPS.map(({ group, icon }) => (
        <RowGroup key={group} title={t(`settings.sources.groups.${group}`)}>
          {SOURCE_IDS.filter((id) => OFFICIAL_SOURCES[id].group === group).map((id) => (
            <ListRow
              key={id}
              role="link"
              title={t(`settings.sources.names.${id}`)}
              subtitle={OFFICIAL_SOURCES[id].host}
              leading={<IconTile name={icon} />}
              accessory={<Icon name="open-in-new" size={20} color="secondaryText" />}
              onPress={() => system.openUrl(getOfficialUrl(id)).catch(showErrorSnackbar)}
            />
          ))}
        </RowGroup>
      ))}
      <Notice message={t('settings.disclaimer.message')} />
    </Screen>
  );
}
