import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarChange } from '@/domain/carChanges';
import { Banner } from '@/shared/components/Banner';
import { ListRow } from '@/shared/components/ListRow';
import type { PillAppearance } from '@/shared/components/Pill';
import { Sheet } from '@/shared/components/Sheet';
import { SheetList } from '@/shared/components/SheetList';

const CHANGE_APPEARANCES: Record<CarChange['kind'], PillAppearance> = {
  faultAdded: { tone: 'amber', icon: 'plus' },
  faultWithdrawn: { tone: 'grey', icon: 'undo' },
  faultRestored: { tone: 'amber', icon: 'redo' },
  faultUpdated: { tone: 'blue', icon: 'pencil' },
  findingReopened: { tone: 'amber', icon: 'timer-sand' },
  repairType: { tone: 'amber', icon: 'wrench' },
  detachment: { tone: 'amber', icon: 'link-variant-off' },
  passport: { tone: 'blue', icon: 'card-text-outline' },
  equipment: { tone: 'blue', icon: 'format-list-checks' },
  history: { tone: 'blue', icon: 'history' },
};

interface CarChangesSheetProps {
  /** The sheet is closed while this is empty. */
  changes: CarChange[];
  onClose: () => void;
}

export function CarChangesSheet({ changes, onClose }: CarChangesSheetProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);

  function describeChange(change: CarChange): { title: string; description?: string } {
    const text = t(`refresh.changes.${change.kind}`);
    if ('finding' in change) {
      return { title: `${change.finding.faultCode} ${change.finding.title}`, description: text };
    }
    if (change.kind !== 'repairType') return { title: text };
    const types = [change.previousType, change.currentType];
    return {
      title: text,
      description: types.map((type) => t(`common:repairTypes.${type}`)).join(' → '),
    };
  }

  return (
    <Sheet
      isOpen={changes.length > 0}
      onClose={onClose}
      title={t('refresh.changed')}
      snapPoint="65%"
    >
      <SheetList
        items={changes}
        getKey={(change) => ('finding' in change ? change.finding.id : change.kind)}
        header={<Banner tone="green" title={t('refresh.findingsKept')} />}
        renderItem={(change) => {
          const { tone, icon } = CHANGE_APPEARANCES[change.kind];
          return <ListRow {...describeChange(change)} icon={icon} iconTone={tone} />;
        }}
      />
    </Sheet>
  );
}
