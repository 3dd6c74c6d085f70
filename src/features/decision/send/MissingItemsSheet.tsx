import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { SendBlocker } from '@/domain/decision';
import { isExtraFault } from '@/domain/finding';
import type { Finding } from '@/domain/finding';
import { LIMITS } from '@/domain/limits';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { SheetList } from '@/shared/components/SheetList';
import type { IconName } from '@/shared/theme/IconName';

const TITLE_HEIGHT = 100;
const ROW_HEIGHT = 64;
const MAX_VISIBLE_ROW_COUNT = 6;

interface MissingItemsSheetProps {
  blockers: SendBlocker[];
  isOpen: boolean;
  onClose: () => void;
  onSelect: (blocker: SendBlocker) => void;
}

interface RowContent {
  icon: IconName;
  title: string;
  description: string;
}

function getFindingHintKey(finding: Finding) {
  if (isExtraFault(finding)) return 'missing.extraFault';
  return finding.draftVerdict ? 'missing.unsavedVerdict' : 'missing.verdict';
}

export function MissingItemsSheet({
  blockers,
  onSelect,
  ...sheetProps
}: MissingItemsSheetProps): ReactElement {
  const { t } = useTranslation(['decision', 'inspection', 'camera', 'report']);
  const { fontScale } = useWindowDimensions();
  const { isOpen, onClose } = sheetProps;

  // The last blocker is resolved under the open sheet when the write of a photo finishes.
  useEffect(() => {
    if (isOpen && blockers.length === 0) onClose();
  }, [isOpen, blockers.length, onClose]);

  function describeBlocker(blocker: SendBlocker): RowContent {
    switch (blocker.field) {
      case 'unsavedPhoto':
        return {
          icon: 'content-save-alert',
          title: t('camera:unsaved.title'),
          description: t('camera:unsaved.sendHint'),
        };
      case 'finding':
        return {
          icon: 'clipboard-alert-outline',
          title: `${blocker.finding.faultCode} ${blocker.finding.title}`,
          description: t(getFindingHintKey(blocker.finding)),
        };
      case 'carPhotos':
        return {
          icon: 'image-multiple-outline',
          title: t('report:photos.title'),
          description: t('missing.carPhotos', { limit: LIMITS.photoCount }),
        };
      case 'station':
        return {
          icon: 'map-marker-outline',
          title: t('inspection:station.title'),
          description: t('missing.station'),
        };
      case 'transferVerdict':
        return { icon: 'gavel', title: t('missing.transfer'), description: t('transfer.required') };
      case 'newRepairType':
        return {
          icon: 'wrench-outline',
          title: t('repairType.title'),
          description: t(
            blocker.code === 'same_repair_type' ? 'repairType.same' : 'repairType.required',
          ),
        };
    }
  }

  const height = TITLE_HEIGHT + ROW_HEIGHT * Math.min(blockers.length, MAX_VISIBLE_ROW_COUNT);
  return (
    <Sheet {...sheetProps} title={t('missing.title')} snapPoint={height * fontScale}>
      <SheetList
        items={blockers}
        getKey={(blocker) => (blocker.field === 'finding' ? blocker.finding.id : blocker.field)}
        renderItem={(blocker) => (
          <ListRow
            {...describeBlocker(blocker)}
            iconTone="amber"
            onPress={() => onSelect(blocker)}
          />
        )}
      />
    </Sheet>
  );
}
