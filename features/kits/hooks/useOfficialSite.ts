import { useTranslation } from 'react-i18next';

import { showErrorSnackbar } from '@/components/ui/Snackbar';
import {
  getOfficialUrl,
  OFFICIAL_SOURCES,
  type OfficialSourceId,
} from '@/constants/officialSources';
import { useServices } from '@/hooks/useServices';

export function useOfficialSite(sourceId: OfficialSourceId) {
  const { t } = useTranslation();
  const { system } = useServices();
  return {
    label: t('kits.openSite', { host: OFFICIAL_SOURCES[sourceId].host }),
    open: () => void system.openUrl(getOfficialUrl(sourceId)).catch(showErrorSnackbar),
  };
}
